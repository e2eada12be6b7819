import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { ResourceAvatar } from '@/components/ResourceAvatar';
import type { Catalog, Resource } from '@/services/api/generated';
import { CatalogCard } from './CatalogCard';

interface ResourceCardProps {
  resource: Resource;
  catalog: Catalog;
  onPress(): void;
}

export function ResourceCard({
  resource,
  catalog: { businessType, services },
  onPress,
}: ResourceCardProps): ReactNode {
  const { t } = useTranslation();
  const formatServices = (): string => {
    const names = services
      .filter(({ id }) => resource.serviceIds.includes(id))
      .map(({ name }) => name);
    if (names.length === 0) return t('catalog.resources.noServices');
    return names.length === services.length
      ? t('catalog.resources.allServices')
      : names.join(', ');
  };
  return (
    <CatalogCard
      leading={
        <ResourceAvatar resource={resource} businessType={businessType} />
      }
      title={resource.name}
      subtitle={formatServices()}
      badge={
        !resource.active && (
          <Badge tone="neutral" label={t('catalog.resources.inactive')} />
        )
      }
      onPress={onPress}
    />
  );
}
