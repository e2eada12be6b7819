import { i18n } from '@/i18n';
import type { BusinessType } from '@/services/api/generated';
import { WEEKDAYS } from '@/utils/dates';
import { WEEKEND_DAYS, type WeeklyPeriod } from './weekly-period';

export const DAILY_MIDDAY_PERIOD: WeeklyPeriod = {
  weekdays: WEEKDAYS,
  startTime: '12:00',
  endTime: '13:00',
};

export function listBreakPresets(
  businessType: BusinessType,
): { name: string; period: WeeklyPeriod }[] {
  if (businessType === 'barber') {
    return [
      {
        name: i18n.t('hours.breaks.presets.lunch'),
        period: DAILY_MIDDAY_PERIOD,
      },
      {
        name: i18n.t('hours.breaks.presets.fridayPrayer'),
        period: { weekdays: [5], startTime: '13:00', endTime: '14:00' },
      },
    ];
  }
  return [
    {
      name: i18n.t('hours.breaks.presets.maintenance'),
      period: { weekdays: [1], startTime: '10:00', endTime: '12:00' },
    },
    {
      name: i18n.t('hours.breaks.presets.academy'),
      period: { weekdays: WEEKEND_DAYS, startTime: '10:00', endTime: '13:00' },
    },
  ];
}
