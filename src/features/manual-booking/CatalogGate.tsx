import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { useCatalogQuery } from '@/features/catalog/use-catalog-query';
import { usePanel } from '@/features/panel/panel-context';
import type { Catalog } from '@/services/api/generated';
import { listOfferedServices } from './selection';

interface CatalogGateProps {
  title: string;
  children(catalog: Catalog): ReactNode;
}

/** Renders `children` once the catalog has something to book; until then, a screen that says why not. */
export function CatalogGate({ title, children }: CatalogGateProps): ReactNode {
  const { t } = useTranslation();
  const { businessName, businessType, hasPermission } = usePanel();
  const query = useCatalogQuery();
  if (query.data && listOfferedServices(query.data).length > 0)
    return children(query.data);

  const catalogAction = {
    label: t('manualBooking.openCatalog'),
    onPress: () => router.push('/catalog'),
  };
  return (
    <Screen>
      <StackHeader title={title} subtitle={businessName} />
      <ScrollContent>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon={ClipboardList}
              title={t('manualBooking.emptyCatalogTitle')}
              hint={t(`manualBooking.${businessType}.emptyCatalog`)}
              action={hasPermission('catalog') ? catalogAction : undefined}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
