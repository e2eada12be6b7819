import { useQuery } from '@tanstack/react-query';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BusinessCover } from '@/components/covers/BusinessCover';
import { Row } from '@/components/Row';
import { getBusinessOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { BusinessSwitcherSheet } from './BusinessSwitcherSheet';
import { describeMembership } from './describe-membership';
import { usePanel } from './panel-context';

/** The open business and the caller's role in it; opens the business switcher. */
export function CurrentBusinessCard(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const panel = usePanel();
  const { businessId, businessName, businessType, path } = panel;
  const photoUrl =
    useQuery(getBusinessOptions({ path })).data?.photoUrl ?? null;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <Card
        aria-label={t('panelMenu.switcherLabel', { businessName })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.card}
      >
        <Row>
          <BusinessCover
            business={{ id: businessId, type: businessType, photoUrl }}
            style={styles.cover}
          />
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {businessName}
            </AppText>
            <AppText variant="bodySmall" color="muted">
              {describeMembership(panel)}
            </AppText>
          </View>
          <ChevronsUpDown size={20} color={palette.textMuted} />
        </Row>
      </Card>
      {isSwitcherOpen && (
        <BusinessSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  cover: {
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: spacing.xxs },
});
