import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type {
  CreatePanelBookingData,
  CustomerSuggestion,
} from '@/services/api/generated';
import { formatPhone, parsePhone } from '@/utils/phone';

export type CustomerBody = Pick<
  CreatePanelBookingData['body'],
  'customerId' | 'customerName' | 'customerPhone'
>;

export type InitialCustomer = CustomerBody & { isCustomerBlocked?: boolean };

export interface CustomerInput {
  form: UseFormReturn<{ name: string; phone: string }>;
  /** A record of the business, chosen in place of the form's fields. */
  knownCustomer: CustomerSuggestion | null;
  setKnownCustomer(customer: CustomerSuggestion | null): void;
  isDirty: boolean;
  /** Returns a handler that validates the fields, then calls `onValid`. */
  handleSubmit(
    onValid: (customer: CustomerBody) => unknown,
  ): () => Promise<unknown>;
}

/** The customer of a manual booking or a series: a known one, or a typed name and phone. */
export function useCustomerInput({
  customerId,
  customerName = '',
  customerPhone,
  isCustomerBlocked = false,
}: InitialCustomer = {}): CustomerInput {
  const form = useForm({
    defaultValues: {
      name: customerName,
      phone: formatPhone(customerPhone ?? ''),
    },
  });
  const [knownCustomer, setKnownCustomer] = useState<CustomerSuggestion | null>(
    customerId
      ? {
          id: customerId,
          name: customerName,
          phone: customerPhone || null,
          isBlocked: isCustomerBlocked,
          lastServiceIds: [],
          lastResourceId: null,
        }
      : null,
  );

  return {
    form,
    knownCustomer,
    setKnownCustomer(customer) {
      form.reset({ name: '', phone: '' });
      setKnownCustomer(customer);
    },
    isDirty: form.formState.isDirty || knownCustomer?.id !== customerId,
    handleSubmit: (onValid) =>
      form.handleSubmit(({ name, phone }) =>
        onValid(
          knownCustomer
            ? { customerId: knownCustomer.id }
            : {
                customerName: name.trim() || undefined,
                customerPhone: parsePhone(phone) ?? undefined,
              },
        ),
      ),
  };
}
