import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { Customer } from '@/services/api/generated';
import { updateCustomerMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import {
  createTextValidator,
  makeOptional,
  showFieldErrors,
  validateName,
} from '@/utils/validation';

const MAX_NOTE_LENGTH = 1000;
const validateNote = makeOptional(createTextValidator(MAX_NOTE_LENGTH));

interface EditCustomerSheetProps {
  customer: Customer;
  onClose(): void;
}

export function EditCustomerSheet({
  customer,
  onClose,
}: EditCustomerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { businessId } = usePanel();
  const form = useForm({
    defaultValues: { name: customer.name, note: customer.note },
  });
  const updateCustomer = useMutation({
    ...updateCustomerMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: () => {
      showToast(t('common.saved'));
      onClose();
    },
    onError: (error) => showFieldErrors(form, error),
  });
  const submit = form.handleSubmit(({ name, note }) =>
    updateCustomer.mutate({
      path: { businessId, customerId: customer.id },
      body: { name: name.trim() || undefined, note },
    }),
  );

  return (
    <FormSheet
      title={t('customers.editTitle')}
      control={form.control}
      onClose={onClose}
      isBusy={updateCustomer.isPending}
      onSubmit={submit}
    >
      <FormTextField
        control={form.control}
        name="name"
        validate={customer.name ? validateName : makeOptional(validateName)}
        label={t('customers.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="note"
        validate={validateNote}
        label={t('customers.note')}
        hint={t('customers.noteHint')}
        multiline
      />
    </FormSheet>
  );
}
