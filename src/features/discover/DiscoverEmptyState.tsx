import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { NoSearchResults } from '@/components/NoSearchResults';
import type { BusinessType } from '@/services/api/generated';

interface DiscoverEmptyStateProps {
  search: string | undefined;
  type: BusinessType | undefined;
  onClearFilters(): void;
}

export function DiscoverEmptyState({
  search,
  type,
  onClearFilters,
}: DiscoverEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  if (search) return <NoSearchResults onClear={onClearFilters} />;
  if (type) {
    return (
      <EmptyState
        icon={Store}
        tone="neutral"
        title={t(`discover.emptyType.${type}`)}
        hint={t('discover.emptyType.hint')}
        action={{
          label: t('discover.emptyType.action'),
          onPress: onClearFilters,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={Store}
      title={t('discover.empty.title')}
      hint={t('discover.empty.hint')}
      action={{
        label: t('discover.empty.action'),
        requiresConnection: true,
        onPress: () => router.push('/create-business'),
      }}
    />
  );
}
