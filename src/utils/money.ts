import { getLocale } from '@/i18n';

const SEPARATORS = {
  tr: { decimal: ',', group: '.' },
  en: { decimal: '.', group: ',' },
};

/** The amount without a currency sign, and without decimals when whole. */
export function formatAmount(kurus: number): string {
  const { decimal, group } = SEPARATORS[getLocale()];
  const lira = String(Math.trunc(kurus / 100)).replace(
    /\B(?=(\d{3})+$)/g,
    group,
  );
  const fraction = kurus % 100;
  return fraction === 0
    ? lira
    : `${lira}${decimal}${String(fraction).padStart(2, '0')}`;
}

export function formatPrice(kurus: number): string {
  return `₺${formatAmount(kurus)}`;
}

/** Reads a typed amount in lira as kuruş, or names why it cannot. */
export function parsePrice(text: string): number | 'invalid' | 'ambiguous' {
  const amount = text.replace(/₺|TRY|TL|\s/gi, '');
  const match = amount.match(
    /^(?:(\d+)|([1-9]\d{0,2}([.,])\d{3}(?:\3\d{3})*))(?:([.,])(\d{0,2}))?$/,
  );
  if (!match) return 'invalid';

  const [, plainLira, groupedLira = '', group, decimal, fraction = ''] = match;
  if (group && group === decimal) return 'invalid';
  // In Turkish, "1,250" is either 1250 with a foreign separator or 1.25.
  if (group === SEPARATORS[getLocale()].decimal && !decimal) return 'ambiguous';

  const lira = Number(plainLira ?? groupedLira.replace(/\D/g, ''));
  return lira * 100 + Number(fraction.padEnd(2, '0'));
}
