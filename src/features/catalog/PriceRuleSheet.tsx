import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EditorActions } from '@/components/EditorActions';
import { FormTextField } from '@/components/FormTextField';
import { PresetButtons } from '@/components/PresetButtons';
import { Sheet } from '@/components/Sheet';
import { validateWeekdays } from '@/features/hours/weekly-period';
import { WeeklyPeriodFields } from '@/features/hours/WeeklyPeriodFields';
import { usePanel } from '@/features/panel/panel-context';
import { createSuccessOptions } from '@/features/panel/success-options';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import type { ErrorCode, PriceRule, Service } from '@/services/api/generated';
import {
  createPriceRuleMutation,
  deletePriceRuleMutation,
  updatePriceRuleMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { formatAmount, formatPrice, parsePrice } from '@/utils/money';
import { validatePrice } from '@/utils/validation';
import { confirmDeletion } from './confirm-deletion';
import { EVENING_PERIOD, listPriceRulePresets } from './price-rule-presets';

interface PriceRuleSheetProps {
  service: Service;
  /** Omitted for a new rule. */
  rule?: PriceRule;
  onClose(): void;
}

const OVERLAP_CODE: ErrorCode = 'price_rule_overlap';

export function PriceRuleSheet({
  service,
  rule,
  onClose,
}: PriceRuleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const rulePath = rule && { ...path, priceRuleId: rule.id };
  const { weekdays, startTime, endTime } = rule ?? EVENING_PERIOD;
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: {
      price: rule ? formatAmount(rule.priceKurus) : '',
      period: { weekdays, startTime, endTime },
    },
  });
  const { field, fieldState } = useController({
    control,
    name: 'period',
    rules: { validate: validateWeekdays },
  });

  const saveOptions = {
    ...createSuccessOptions('common.saved', onClose),
    meta: { handledErrorCodes: [OVERLAP_CODE] },
    onError(error: unknown) {
      if (getErrorCode(error) === OVERLAP_CODE)
        setError('period', { message: getErrorMessage(error) });
    },
  };
  const createRule = useMutation({
    ...createPriceRuleMutation(),
    ...saveOptions,
  });
  const updateRule = useMutation({
    ...updatePriceRuleMutation(),
    ...saveOptions,
  });
  const deleteRule = useMutation({
    ...deletePriceRuleMutation(),
    ...createSuccessOptions('catalog.deleted', onClose),
  });
  const submit = handleSubmit(({ price, period }) => {
    const body = { ...period, priceKurus: Number(parsePrice(price)) };
    if (rulePath) updateRule.mutate({ path: rulePath, body });
    else createRule.mutate({ path, body: { ...body, serviceId: service.id } });
  });

  return (
    <Sheet
      title={t(rule ? 'catalog.priceRules.edit' : 'catalog.priceRules.add')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorActions
          onSave={submit}
          onDelete={
            rulePath &&
            (async () => {
              if (await confirmDeletion(t('catalog.priceRules.deleteMessage')))
                deleteRule.mutate({ path: rulePath });
            })
          }
          isSaving={createRule.isPending || updateRule.isPending}
          isDeleting={deleteRule.isPending}
        />
      }
    >
      <AppText variant="bodySmall" color="muted">
        {t('catalog.priceRules.hint')}
      </AppText>
      {!rule && (
        <PresetButtons
          presets={listPriceRulePresets()}
          onSelect={({ period }) => field.onChange(period)}
        />
      )}
      <WeeklyPeriodFields
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="price"
        validate={validatePrice}
        label={t('catalog.services.price')}
        hint={t('catalog.priceRules.basePrice', {
          price: formatPrice(service.priceKurus),
        })}
        inputMode="decimal"
      />
    </Sheet>
  );
}
