import { useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/Callout';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { usePanel } from '@/features/panel/panel-context';
import { getBusinessOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { radius } from '@/theme/tokens';
import { CloseBusinessButton } from './CloseBusinessButton';
import { PhotoCard } from './PhotoCard';
import { SettingsMenu } from './SettingsMenu';
import { useStyles } from './SettingsScreen.styles';

export function SettingsScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { path, businessName } = usePanel();
  const businessQuery = useQuery(getBusinessOptions({ path }));
  return (
    <Screen>
      <StackHeader title={t('settings.title')} subtitle={businessName} />
      <ScrollContent onRefresh={businessQuery.refetch}>
        <QueryContent
          query={businessQuery}
          skeleton={
            <View style={styles.skeleton}>
              <Skeleton height={216} borderRadius={radius.card} />
              <ListSkeleton rowCount={4} />
            </View>
          }
        >
          {(business) => (
            <>
              {!business.isListed && (
                <Callout
                  tone="amber"
                  icon={EyeOff}
                  title={t('settings.unlistedTitle')}
                  message={t(`settings.unlisted.${business.type}`)}
                />
              )}
              <PhotoCard business={business} />
              <SettingsMenu business={business} />
              <CloseBusinessButton />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
