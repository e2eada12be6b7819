import { showToast } from '@/components/toast-store';
import { i18n } from '@/i18n';
import type { DayHours } from '@/services/api/generated';
import { formatWeekday } from '@/utils/dates';
import { listOverlappingDays } from './weekly-hours';

/** True when `week` can be saved. Otherwise a toast names the day, whose card may be scrolled out of view. */
export function checkWeeklyHours(week: DayHours[]): boolean {
  const [day] = listOverlappingDays(week);
  if (day === undefined) return true;
  showToast(
    i18n.t('hours.weekly.overlapToast', { day: formatWeekday(day) }),
    'error',
  );
  return false;
}
