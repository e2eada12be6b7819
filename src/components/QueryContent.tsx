import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';
import { NotFoundState } from './NotFoundState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached data included, or else its loading, offline, forbidden, not found or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorCode = getErrorCode(query.error);

  if (errorCode === 'forbidden') {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('common.states.forbiddenTitle')}
        hint={t('common.states.forbiddenHint')}
      />
    );
  }
  if (errorCode === 'not_found') return <NotFoundState />;
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="amber"
        title={t('common.states.offlineTitle')}
        hint={t('common.states.offlineHint')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="red"
        title={t('common.states.errorTitle')}
        hint={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
