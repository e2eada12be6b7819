import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { openPanel } from '@/features/panel/panel-navigation';
import type { Membership } from '@/services/api/generated';

interface OwnedBusinessesSheetProps {
  ownerships: Membership[];
  onClose(): void;
}

/** Shown in place of account deletion, with the way to transfer or close each business. */
export function OwnedBusinessesSheet({
  ownerships,
  onClose,
}: OwnedBusinessesSheetProps): ReactNode {
  const { t } = useTranslation();

  function openPanelScreen(membership: Membership, href: Href): void {
    onClose();
    openPanel(membership, href);
  }

  return (
    <Sheet title={t('profile.deletion.title')} onClose={onClose}>
      <Callout
        tone="amber"
        title={t('profile.deletion.ownerTitle')}
        message={t('profile.deletion.ownerMessage')}
      />
      {ownerships.map((membership) => (
        <Card key={membership.businessId}>
          <AppText role="heading" variant="subheading">
            {membership.businessName}
          </AppText>
          <Row gap="sm" style={styles.actions}>
            <Button
              variant="tonal"
              isCompact
              label={t('profile.deletion.transfer')}
              onPress={() => openPanelScreen(membership, '/members')}
              style={styles.action}
            />
            <Button
              variant="destructive"
              isCompact
              label={t('profile.deletion.close')}
              onPress={() => openPanelScreen(membership, '/settings')}
              style={styles.action}
            />
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
