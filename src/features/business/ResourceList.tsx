import Goal from 'lucide-react-native/icons/goal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import type { Business } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';

const PICTURE_SIZE = 56;

export function ResourceList({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`business.resources.${business.type}`)} />
      <View style={styles.grid}>
        {business.resources.map(({ id, name, kind }) => (
          <View key={id} style={styles.resource}>
            {kind === 'pitch' ? (
              <IconTile icon={Goal} tone="green" size={PICTURE_SIZE} />
            ) : (
              <Avatar name={name} size={PICTURE_SIZE} />
            )}
            <AppText
              variant="caption"
              color="secondary"
              isCentered
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  resource: {
    width: PICTURE_SIZE + 2 * spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xxs },
});
