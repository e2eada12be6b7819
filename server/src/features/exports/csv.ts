import { stringify } from 'csv-stringify/sync';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { formatInstant } from '../notices/text/format.ts';

dayjs.extend(utc);

/** The dialect that Excel expects under Turkish regional settings, whatever the language of the headers. */
export function formatCsv<Column extends string>(
  headers: Record<Column, string>,
  records: Record<NoInfer<Column>, string | number | null>[],
): string {
  return stringify(records, {
    header: true,
    columns: headers,
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
}

export function formatAmount(kurus: number): string {
  return (kurus / 100).toFixed(2).replace('.', ',');
}

/** As dialled from Turkey. Excel reads a leading plus as a formula, and the spaces keep the cell text. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberWithError(phone).format('IDD', { fromCountry: 'TR' });
}

export function formatDate(date: string): string {
  return dayjs.utc(date).format('DD.MM.YYYY');
}

export function formatTime(instant: Date): string {
  return formatInstant(instant.toISOString(), 'tr', 'HH:mm');
}
