import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { BusinessCover } from '@/components/covers/BusinessCover';
import { ListRow } from '@/components/ListRow';
import type { BusinessType } from '@/services/api/generated';
import { useAppTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const BUSINESS_TYPES: BusinessType[] = ['barber', 'pitch'];

export function TypeStep({
  onSelect,
}: {
  onSelect(type: BusinessType): void;
}): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return BUSINESS_TYPES.map((type) => (
    <Card
      key={type}
      isFlush
      aria-label={t(`common.businessType.${type}`)}
      onPress={() => {
        playSelectionHaptic();
        onSelect(type);
      }}
    >
      <BusinessCover
        business={{ id: type, type, photoUrl: null }}
        style={styles.cover}
      />
      <ListRow
        title={t(`common.businessType.${type}`)}
        subtitle={t(`createBusiness.${type}.description`)}
        trailing={<ChevronRight size={20} color={palette.textMuted} />}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 7 / 3 },
});
