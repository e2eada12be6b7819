import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoSearchResults({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.states.noResultsTitle')}
      hint={t('common.states.noResultsHint')}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}
