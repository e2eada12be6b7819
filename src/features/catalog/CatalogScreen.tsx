import Goal from 'lucide-react-native/icons/goal';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab } from '@/components/Fab';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { usePanel } from '@/features/panel/panel-context';
import type { Catalog, Resource, Service } from '@/services/api/generated';
import { CatalogList } from './CatalogList';
import { useStyles } from './CatalogScreen.styles';
import { PanelResourceSheet } from './PanelResourceSheet';
import { PanelServiceSheet } from './PanelServiceSheet';
import type { CatalogListName } from './ReorderSheet';
import { ResourceCard } from './ResourceCard';
import { SERVICE_ICONS } from './service-icons';
import { ServiceCard } from './ServiceCard';
import { useCatalogQuery } from './use-catalog-query';

export function CatalogScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { businessName, businessType } = usePanel();
  const catalogQuery = useCatalogQuery();
  const [listName, setListName] = useState<CatalogListName>('services');
  // An editor without an item adds one. It keeps its item in case another member deletes it.
  const [editor, setEditor] = useState<{
    service?: Service;
    resource?: Resource;
  }>();
  const textKeys = {
    services: 'catalog.services',
    resources: `catalog.resources.${businessType}`,
  } as const;
  const startAdding = (): void => setEditor({});
  const closeEditor = (): void => setEditor(undefined);
  const listProps = {
    listName,
    textKey: textKeys[listName],
    onAdd: startAdding,
  };

  const renderServices = (catalog: Catalog): ReactNode => (
    <>
      <CatalogList
        {...listProps}
        emptyIcon={SERVICE_ICONS[businessType]}
        items={catalog.services}
        renderCard={(service) => (
          <ServiceCard
            service={service}
            catalog={catalog}
            onPress={() => setEditor({ service })}
          />
        )}
      />
      {editor && (
        <PanelServiceSheet
          service={
            catalog.services.find(({ id }) => id === editor.service?.id) ??
            editor.service
          }
          resources={catalog.resources}
          onClose={closeEditor}
        />
      )}
    </>
  );
  const renderResources = (catalog: Catalog): ReactNode => (
    <>
      <CatalogList
        {...listProps}
        emptyIcon={businessType === 'barber' ? Users : Goal}
        items={catalog.resources}
        renderCard={(resource) => (
          <ResourceCard
            resource={resource}
            catalog={catalog}
            onPress={() => setEditor({ resource })}
          />
        )}
      />
      {editor && (
        <PanelResourceSheet
          resource={editor.resource}
          services={catalog.services}
          onClose={closeEditor}
        />
      )}
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('catalog.title')} subtitle={businessName} />
      <ScrollContent onRefresh={catalogQuery.refetch} style={styles.content}>
        <SegmentedControl<CatalogListName>
          options={[
            { value: 'services', label: t(`${textKeys.services}.title`) },
            { value: 'resources', label: t(`${textKeys.resources}.title`) },
          ]}
          value={listName}
          onChange={setListName}
        />
        <QueryContent key={listName} query={catalogQuery}>
          {listName === 'services' ? renderServices : renderResources}
        </QueryContent>
      </ScrollContent>
      {Boolean(catalogQuery.data?.[listName].length) && (
        <Fab label={t(`${textKeys[listName]}.add`)} onPress={startAdding} />
      )}
    </Screen>
  );
}
