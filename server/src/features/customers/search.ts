import { sql, type RawBuilder } from 'kysely';
import { matchSearchText } from '../discover/search-text.ts';

/** Spaces, dashes, and the invisible marks that a contacts app adds. */
const PHONE_PUNCTUATION = /[\s+()./\p{Pd}\p{Cf}]/gu;

/** Matches a row of `customers` by name, or by all or part of its phone number. */
export function matchCustomer(search: string): RawBuilder<boolean> {
  const matchesName = matchSearchText(search);
  const digits = search.replace(PHONE_PUNCTUATION, '');
  if (!/^\d+$/.test(digits)) return matchesName;

  const internationalDigits = digits.replace(/^00/, '');
  const nationalDigits = internationalDigits.replace(/^(90)?0?/, '');
  const patterns = [
    `%${digits}%`,
    `+${internationalDigits}%`,
    `+90${nationalDigits}%`,
  ];
  return sql`(${matchesName} or phone like any(${patterns}::text[]))`;
}
