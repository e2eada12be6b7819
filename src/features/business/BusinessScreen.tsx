import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { getErrorCode } from '@/services/api/errors';
import { getBusinessOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { BusinessDetails } from './BusinessDetails';
import { COVER_HEIGHT, useStyles } from './BusinessScreen.styles';
import { BusinessSkeleton } from './BusinessSkeleton';
import { BusinessToolbar } from './BusinessToolbar';

const COVER_HIDDEN_OFFSET = COVER_HEIGHT - radius.sheet - MIN_TOUCH_SIZE;

export function BusinessScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  // Discover passes the distance, so that the cached business does not depend on a position.
  const { businessId, distanceM } = useLocalSearchParams<{
    businessId: string;
    distanceM?: string;
  }>();
  const query = useQuery(getBusinessOptions({ path: { businessId } }));
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch, insets.top);
  const [isCoverVisible, setIsCoverVisible] = useState(true);

  // A link with a malformed businessId fails validation.
  const errorCode = getErrorCode(query.error);
  const isNotFound =
    errorCode === 'not_found' || errorCode === 'validation_failed';
  const business = isNotFound ? undefined : query.data;

  return (
    <Screen
      isEdgeToEdge
      background="surface"
      footer={
        business?.isListed && (
          <Button
            label={t('business.book')}
            requiresConnection
            onPress={() => router.push(`/book/${businessId}`)}
          />
        )
      }
    >
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < COVER_HIDDEN_OFFSET)
        }
      >
        {isNotFound ? (
          <EmptyState
            icon={Store}
            tone="neutral"
            title={t('business.notFound.title')}
            hint={t('business.notFound.hint')}
            action={{
              label: t('business.notFound.action'),
              onPress: () => router.dismissTo('/'),
            }}
          />
        ) : (
          <QueryContent query={query} skeleton={<BusinessSkeleton />}>
            {(data) => (
              <BusinessDetails
                business={data}
                distanceM={distanceM ? Number(distanceM) : null}
              />
            )}
          </QueryContent>
        )}
      </ScrollView>
      <BusinessToolbar business={business} isCoverVisible={isCoverVisible} />
    </Screen>
  );
}
