import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';

export const DEFAULT_COUNTRY = 'TR';

/** Reads any common spelling as E.164; null when it is not a valid number. */
export function parsePhone(
  text: string,
  country: CountryCode = DEFAULT_COUNTRY,
): string | null {
  const phone = parsePhoneNumberFromString(text, country);
  return phone?.isValid() ? phone.number : null;
}

/** Turkish numbers in national form, others in international form. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === DEFAULT_COUNTRY
    ? phone.formatNational()
    : phone.formatInternational();
}
