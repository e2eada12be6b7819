import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import {
  EditorActions,
  type EditorActionsProps,
} from '@/components/EditorActions';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import type { BusinessType, Resource } from '@/services/api/generated';
import { validateName } from '@/utils/validation';
import { AssignmentField, type Assignment } from './AssignmentField';

export type ResourceValues = Pick<Resource, 'name' | 'active' | 'serviceIds'>;

interface ResourceSheetProps extends Omit<EditorActionsProps, 'onSave'> {
  businessType: BusinessType;
  /** Omitted for a new resource. */
  resource?: { name: string; active?: boolean };
  /** Omitted while the business is being created, when only the name is edited. */
  services?: Assignment;
  onSave(values: ResourceValues): void;
  onClose(): void;
  children?: ReactNode;
}

export function ResourceSheet({
  businessType,
  resource,
  services,
  onSave,
  onClose,
  children,
  ...actions
}: ResourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm<ResourceValues>({
    defaultValues: {
      name: resource?.name ?? '',
      active: resource?.active ?? true,
      serviceIds: services?.selectedIds ?? [],
    },
  });
  const active = useController({ control, name: 'active' }).field;
  const serviceIds = useController({ control, name: 'serviceIds' }).field;
  const submit = handleSubmit((values) =>
    onSave({ ...values, name: values.name.trim() }),
  );

  return (
    <Sheet
      title={t(
        `catalog.resources.${businessType}.${resource ? 'edit' : 'add'}`,
      )}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<EditorActions {...actions} onSave={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        validate={validateName}
        label={t(`catalog.resources.${businessType}.name`)}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {services && (
        <>
          <AssignmentField
            label={t(`catalog.resources.${businessType}.services`)}
            options={services.options}
            selectedIds={serviceIds.value}
            onChange={serviceIds.onChange}
          />
          <ListGroup>
            <ChoiceRow
              role="switch"
              title={t('catalog.resources.active')}
              subtitle={t('catalog.resources.activeHint')}
              isChecked={active.value}
              onPress={() => active.onChange(!active.value)}
            />
          </ListGroup>
        </>
      )}
      {children}
    </Sheet>
  );
}
