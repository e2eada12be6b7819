import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '@/components/AddRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PresetButtons } from '@/components/PresetButtons';
import { ResourceAvatar } from '@/components/ResourceAvatar';
import { ResourceSheet } from '@/features/catalog/ResourceSheet';
import { useListEditor } from '@/hooks/use-list-editor';
import { createPitchPreset, type BusinessSetup } from './presets';

interface ResourcesStepProps {
  setup: BusinessSetup;
  onChange(resources: BusinessSetup['resources']): void;
}

const MAX_RESOURCE_COUNT = 30;

export function ResourcesStep({
  setup: { type, resources },
  onChange,
}: ResourcesStepProps): ReactNode {
  const { t } = useTranslation();
  const { editor, startAdding, startEditing } = useListEditor(
    resources,
    onChange,
  );
  const canAdd = resources.length < MAX_RESOURCE_COUNT;
  const nextPitch = createPitchPreset(resources.length + 1);
  const canSuggestPitch =
    type === 'pitch' && !resources.some(({ name }) => name === nextPitch.name);
  return (
    <>
      <ListGroup>
        {resources.map((resource, index) => (
          <ListRow
            key={index}
            leading={<ResourceAvatar resource={resource} businessType={type} />}
            title={resource.name}
            onPress={() => startEditing(index)}
          />
        ))}
        {canAdd && (
          <AddRow
            label={t(`catalog.resources.${type}.add`)}
            onPress={startAdding}
          />
        )}
      </ListGroup>
      {canAdd && canSuggestPitch && (
        <PresetButtons
          label={t('createBusiness.suggestions')}
          icon={Plus}
          presets={[nextPitch]}
          onSelect={(pitch) => onChange([...resources, pitch])}
        />
      )}
      {editor && (
        <ResourceSheet
          businessType={type}
          resource={editor.item}
          onSave={({ name }) => editor.save({ name })}
          onDelete={editor.item && editor.remove}
          onClose={editor.close}
          isDraft
        />
      )}
    </>
  );
}
