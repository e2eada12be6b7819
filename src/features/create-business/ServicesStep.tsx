import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '@/components/AddRow';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PresetButtons } from '@/components/PresetButtons';
import type { ServiceDetails } from '@/features/catalog/service-form';
import { SERVICE_ICONS } from '@/features/catalog/service-icons';
import { ServiceSheet } from '@/features/catalog/ServiceSheet';
import { useListEditor } from '@/hooks/use-list-editor';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';
import { formatServiceDuration } from '@/utils/service-duration';
import { listServicePresets, type BusinessSetup } from './presets';

interface ServicesStepProps {
  setup: BusinessSetup;
  onChange(services: ServiceDetails[]): void;
}

export function ServicesStep({
  setup: { type, services },
  onChange,
}: ServicesStepProps): ReactNode {
  const { t } = useTranslation();
  const { editor, startAdding, startEditing } = useListEditor(
    services,
    onChange,
  );
  const suggestions = listServicePresets(type).filter(
    (preset) => !services.some(({ name }) => name === preset.name),
  );
  return (
    <>
      <ListGroup>
        {services.map(({ name, durationMin, priceKurus }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={SERVICE_ICONS[type]} />}
            title={name}
            subtitle={joinDetails(
              formatServiceDuration({ name, durationMin }),
              formatPrice(priceKurus),
            )}
            onPress={() => startEditing(index)}
          />
        ))}
        <AddRow label={t('catalog.services.add')} onPress={startAdding} />
      </ListGroup>
      {suggestions.length > 0 && (
        <PresetButtons
          label={t('createBusiness.suggestions')}
          icon={Plus}
          presets={suggestions}
          onSelect={(service) => onChange([...services, service])}
        />
      )}
      {editor && (
        <ServiceSheet
          businessType={type}
          service={editor.item}
          onSave={editor.save}
          onDelete={editor.item && editor.remove}
          onClose={editor.close}
          isDraft
        />
      )}
    </>
  );
}
