import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast-store';
import { checkWeeklyHours } from '@/features/hours/check-weekly-hours';
import {
  toBusinessDetails,
  type DetailsValues,
} from '@/features/settings/business-details';
import { getErrorCode } from '@/services/api/errors';
import type { Business, BusinessType } from '@/services/api/generated';
import { createBusinessMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '@/services/session/session-store';
import { playSuccessHaptic } from '@/utils/haptics';
import { formatPhone } from '@/utils/phone';
import { createPresetSetup, type BusinessSetup } from './presets';

export const STEPS = [
  'type',
  'details',
  'hours',
  'resources',
  'services',
] as const;

type SetupStep = (typeof STEPS)[number];

export interface SetupFlow {
  step: SetupStep;
  setup: BusinessSetup;
  detailsForm: UseFormReturn<DetailsValues>;
  isCreating: boolean;
  createdBusiness: Business | undefined;
  selectType(type: BusinessType): void;
  updateSetup(changes: Partial<BusinessSetup>): void;
  /** Validates the step, then opens the next one or creates the business. */
  submitStep(): void;
  openPreviousStep(): void;
}

export function useBusinessSetup(): SetupFlow {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [step, setStep] = useState<SetupStep>('type');
  const [setup, setSetup] = useState(() =>
    createPresetSetup('barber', user.name),
  );
  const detailsForm = useForm<DetailsValues>({
    defaultValues: {
      name: '',
      phone: formatPhone(user.phone),
      address: '',
      district: '',
      location: '',
    },
  });
  const createBusiness = useMutation({
    ...createBusinessMutation(),
    meta: { handledErrorCodes: ['item_limit_reached'] },
    onSuccess: playSuccessHaptic,
    onError(error) {
      if (getErrorCode(error) === 'item_limit_reached')
        showToast(t('createBusiness.limitReached'), 'error');
    },
  });

  const submitHandlers: Record<SetupStep, () => void> = {
    type: () => setStep('details'),
    details: detailsForm.handleSubmit(() => setStep('hours')),
    hours() {
      if (setup.weeklyHours.length === 0)
        showToast(t('createBusiness.openDayRequired'), 'error');
      else if (checkWeeklyHours(setup.weeklyHours)) setStep('resources');
    },
    resources() {
      if (setup.resources.length === 0)
        showToast(t(`catalog.resources.${setup.type}.emptyHint`), 'error');
      else setStep('services');
    },
    services() {
      const details = toBusinessDetails(detailsForm.getValues());
      if (setup.services.length === 0)
        showToast(t('catalog.services.emptyHint'), 'error');
      else createBusiness.mutate({ body: { ...details, ...setup } });
    },
  };

  return {
    step,
    setup,
    detailsForm,
    isCreating: createBusiness.isPending,
    createdBusiness: createBusiness.data,
    selectType(type) {
      if (type !== setup.type) setSetup(createPresetSetup(type, user.name));
      submitHandlers.type();
    },
    updateSetup: (changes) => setSetup({ ...setup, ...changes }),
    submitStep: submitHandlers[step],
    openPreviousStep: () => setStep(STEPS[STEPS.indexOf(step) - 1] ?? 'type'),
  };
}
