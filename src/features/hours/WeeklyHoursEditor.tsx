import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { Callout } from '@/components/Callout';
import type { DayHours } from '@/services/api/generated';
import { WEEKDAYS } from '@/utils/dates';
import { CopyHoursSheet } from './CopyHoursSheet';
import { WeekdayCard } from './WeekdayCard';
import { listOverlappingDays, setDayHours } from './weekly-hours';

interface WeeklyHoursEditorProps {
  week: DayHours[];
  onChange(week: DayHours[]): void;
}

const DEFAULT_HOURS = { open: '09:00', close: '19:00' };

/** A card per weekday. The parent supplies the gap between the cards. */
export function WeeklyHoursEditor({
  week,
  onChange,
}: WeeklyHoursEditorProps): ReactNode {
  const { t } = useTranslation();
  const [initialWeek] = useState(week);
  const [copySource, setCopySource] = useState<DayHours>();
  const overlappingDays = listOverlappingDays(week);

  const getReopeningHours = (day: number): Omit<DayHours, 'day'> =>
    initialWeek.find((hours) => hours.day === day) ?? week[0] ?? DEFAULT_HOURS;

  return (
    <>
      {WEEKDAYS.map((day) => {
        const hours = week.find((item) => item.day === day);
        return (
          <Animated.View key={day} layout={LinearTransition}>
            <WeekdayCard
              day={day}
              hours={hours}
              error={
                overlappingDays.includes(day)
                  ? t('hours.weekly.overlap')
                  : undefined
              }
              onToggle={() =>
                onChange(
                  setDayHours(
                    week,
                    [day],
                    hours ? null : getReopeningHours(day),
                  ),
                )
              }
              onChange={(changed) =>
                onChange(setDayHours(week, [day], changed))
              }
              onCopy={() => setCopySource(hours)}
            />
          </Animated.View>
        );
      })}
      {week.length === 0 && (
        <Callout
          tone="amber"
          icon={TriangleAlert}
          message={t('hours.weekly.allClosed')}
        />
      )}
      {copySource && (
        <CopyHoursSheet
          source={copySource}
          week={week}
          onCopy={(days) => onChange(setDayHours(week, days, copySource))}
          onClose={() => setCopySource(undefined)}
        />
      )}
    </>
  );
}
