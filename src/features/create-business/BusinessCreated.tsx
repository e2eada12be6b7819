import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BusinessCover } from '@/components/covers/BusinessCover';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { openPanel } from '@/features/panel/panel-navigation';
import type { Business } from '@/services/api/generated';
import { useCurrentUser } from '@/services/session/session-store';
import { spacing } from '@/theme/tokens';
import { joinDetails } from '@/utils/join-details';

export function BusinessCreated({
  business,
}: {
  business: Business;
}): ReactNode {
  const { t } = useTranslation();
  // The membership arrives with the refetch of the user that follows the creation.
  const membership = useCurrentUser().memberships.find(
    ({ businessId }) => businessId === business.id,
  );
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('createBusiness.created.openPanel')}
            isBusy={!membership}
            onPress={() => membership && openPanel(membership)}
          />
          <Button
            label={t('createBusiness.created.openDiscover')}
            variant="tonal"
            onPress={() => router.dismissTo('/')}
          />
        </>
      }
    >
      <ScrollContent style={styles.content}>
        <Animated.View entering={ZoomIn} style={styles.icon}>
          <IconTile icon={PartyPopper} tone="green" size={64} />
        </Animated.View>
        <AppText role="heading" variant="display" isCentered>
          {t('createBusiness.created.title')}
        </AppText>
        <AppText color="secondary" isCentered>
          {t('createBusiness.created.hint')}
        </AppText>
        <Animated.View entering={FadeInDown} style={styles.preview}>
          <Card isFlush>
            <BusinessCover business={business} style={styles.cover} />
            <ListRow
              title={business.name}
              subtitle={joinDetails(
                t(`common.businessType.${business.type}`),
                business.district,
              )}
            />
          </Card>
        </Animated.View>
        <AppText variant="bodySmall" color="muted" isCentered>
          {t('createBusiness.created.next')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.xl },
  icon: { alignSelf: 'center' },
  preview: { marginVertical: spacing.sm },
  cover: { width: '100%', aspectRatio: 7 / 3 },
});
