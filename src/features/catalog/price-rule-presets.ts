import {
  WEEKEND_DAYS,
  WORKWEEK_DAYS,
  type WeeklyPeriod,
} from '@/features/hours/weekly-period';
import { i18n } from '@/i18n';
import { WEEKDAYS } from '@/utils/dates';

export const EVENING_PERIOD: WeeklyPeriod = {
  weekdays: WEEKDAYS,
  startTime: '18:00',
  endTime: '02:00',
};

export function listPriceRulePresets(): {
  name: string;
  period: WeeklyPeriod;
}[] {
  return [
    { name: i18n.t('catalog.priceRules.evening'), period: EVENING_PERIOD },
    {
      name: i18n.t('catalog.priceRules.weekdayEvening'),
      period: { ...EVENING_PERIOD, weekdays: WORKWEEK_DAYS },
    },
    {
      name: i18n.t('hours.weekdays.weekend'),
      period: { weekdays: WEEKEND_DAYS, startTime: '08:00', endTime: '02:00' },
    },
  ];
}
