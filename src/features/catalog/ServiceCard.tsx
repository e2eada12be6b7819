import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import type { Catalog, Service } from '@/services/api/generated';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';
import { formatServiceDuration } from '@/utils/service-duration';
import { CatalogCard } from './CatalogCard';
import { SERVICE_ICONS } from './service-icons';

interface ServiceCardProps {
  service: Service;
  catalog: Catalog;
  onPress(): void;
}

export function ServiceCard({
  service,
  catalog: { businessType, resources },
  onPress,
}: ServiceCardProps): ReactNode {
  const { t } = useTranslation();
  const performers = resources.filter(
    ({ id, active }) => active && service.resourceIds.includes(id),
  );
  const performerText =
    performers.length > 1 && performers.length === resources.length
      ? t(`catalog.resources.${businessType}.all`)
      : performers.map(({ name }) => name).join(', ');
  const ruleCount = service.priceRules.length;

  return (
    <CatalogCard
      leading={<IconTile icon={SERVICE_ICONS[businessType]} />}
      title={service.name}
      subtitle={joinDetails(formatServiceDuration(service), performerText)}
      price={formatPrice(service.priceKurus)}
      badge={
        performers.length === 0 ? (
          <Badge tone="amber" label={t('catalog.services.unbookable')} />
        ) : (
          ruleCount > 0 && (
            <Badge
              tone="violet"
              icon={Tag}
              label={t('catalog.priceRules.badge', { ruleCount })}
            />
          )
        )
      }
      onPress={onPress}
    />
  );
}
