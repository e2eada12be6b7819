import type { DateRange } from '@/components/DatePickerSheet';
import { showToast } from '@/components/toast-store';
import { i18n } from '@/i18n';
import { isPeriodTooLong, MAX_PERIOD_DAYS } from './periods';

/** True when the server accepts `range`. Otherwise a toast gives the limit. */
export function checkPeriodLength(range: DateRange): boolean {
  if (!isPeriodTooLong(range)) return true;
  showToast(i18n.t('reports.rangeTooLong', { max: MAX_PERIOD_DAYS }), 'error');
  return false;
}
