import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EditorActions,
  type EditorActionsProps,
} from '@/components/EditorActions';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { BusinessType } from '@/services/api/generated';
import { validateName, validatePrice } from '@/utils/validation';
import { AssignmentField, type Assignment } from './AssignmentField';
import {
  toServiceDetails,
  toServiceValues,
  validateDuration,
  type ServiceDetails,
} from './service-form';

interface ServiceSheetProps extends Omit<EditorActionsProps, 'onSave'> {
  businessType: BusinessType;
  /** Omitted for a new service. */
  service?: ServiceDetails;
  /** Who can perform it. Omitted while the business is being created. */
  resources?: Assignment;
  onSave(service: ServiceDetails, resourceIds: string[]): void;
  onClose(): void;
  children?: ReactNode;
}

export function ServiceSheet({
  businessType,
  service,
  resources,
  onSave,
  onClose,
  children,
  ...actions
}: ServiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: toServiceValues(service, resources?.selectedIds ?? []),
  });
  const resourceIds = useController({ control, name: 'resourceIds' }).field;
  const submit = handleSubmit((values) =>
    onSave(toServiceDetails(values), values.resourceIds),
  );

  return (
    <Sheet
      title={t(service ? 'catalog.services.edit' : 'catalog.services.add')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<EditorActions {...actions} onSave={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        validate={validateName}
        label={t('catalog.services.name')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('duration')}
      />
      <Row gap="sm" style={styles.fields}>
        <FormTextField
          control={control}
          name="duration"
          validate={validateDuration}
          label={t('catalog.services.duration')}
          inputMode="numeric"
          style={styles.field}
        />
        <FormTextField
          control={control}
          name="price"
          validate={validatePrice}
          label={t('catalog.services.price')}
          inputMode="decimal"
          style={styles.field}
        />
      </Row>
      {resources && (
        <AssignmentField
          label={t(`catalog.resources.${businessType}.performers`)}
          options={resources.options}
          selectedIds={resourceIds.value}
          onChange={resourceIds.onChange}
        />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
