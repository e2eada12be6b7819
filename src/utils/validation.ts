import type { CountryCode } from 'libphonenumber-js/min';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { showToast } from '@/components/toast-store';
import { i18n } from '@/i18n';
import { getErrorBody } from '@/services/api/errors';
import { formatPrice, parsePrice } from './money';
import { parsePhone } from './phone';

const MAX_NAME_LENGTH = 60;
const MAX_PRICE_KURUS = 100_000_000;

/** Returns the message to show, or undefined when the text is valid. */
export type Validator = (text: string) => string | undefined;

export function createTextValidator(maxLength: number): Validator {
  return (text) => {
    const { length } = text.trim();
    if (length === 0) return i18n.t('common.validation.required');
    if (length > maxLength)
      return i18n.t('common.validation.tooLong', { max: maxLength });
  };
}

/** Accepts blank text, and validates anything else with `validate`. */
export function makeOptional(validate: Validator): Validator {
  return (text) => (text.trim() ? validate(text) : undefined);
}

export const validateName = createTextValidator(MAX_NAME_LENGTH);

export function validatePhone(
  text: string,
  country?: CountryCode,
): string | undefined {
  if (!parsePhone(text, country)) return i18n.t('common.validation.phone');
}

export function validatePrice(text: string): string | undefined {
  const kurus = parsePrice(text);
  if (kurus === 'invalid') return i18n.t('common.validation.price');
  if (kurus === 'ambiguous') return i18n.t('common.validation.priceAmbiguous');
  if (kurus > MAX_PRICE_KURUS) {
    return i18n.t('common.validation.priceTooHigh', {
      max: formatPrice(MAX_PRICE_KURUS),
    });
  }
}

/**
 * Marks the form fields that the server refused. Use it in `onError` of a
 * mutation that lists `validation_failed` in `handledErrorCodes`.
 */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  for (const field of Object.keys(getErrorBody(error)?.fieldErrors ?? {})) {
    if (field in form.getValues()) {
      form.setError(field as Path<Values>, {
        message: i18n.t('common.validation.invalid'),
      });
    } else {
      showToast(i18n.t('errors.validation_failed'), 'error');
    }
  }
}
