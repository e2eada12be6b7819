import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TimeField } from '@/components/TimeField';
import type { Series } from '@/services/api/generated';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { addDays, formatWeekday, getToday, WEEKDAYS } from '@/utils/dates';

/** `startTime` is empty until it is picked. */
export type SeriesSchedule = Pick<
  Series,
  'weekday' | 'startTime' | 'startDate' | 'endDate'
>;

interface ScheduleFieldsProps {
  schedule: SeriesSchedule;
  onChange(schedule: SeriesSchedule): void;
}

const DEFAULT_WEEK_COUNT = 8;
/** Below this window width, the weekdays take two rows. */
const SINGLE_ROW_WIDTH = 7 * (MIN_TOUCH_SIZE + spacing.xs) + 2 * spacing.gutter;

export function ScheduleFields({
  schedule,
  onChange,
}: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < SINGLE_ROW_WIDTH * fontScale;
  const update = (changes: Partial<SeriesSchedule>): void =>
    onChange({ ...schedule, ...changes });
  const defaultEndDate = addDays(
    schedule.startDate,
    DEFAULT_WEEK_COUNT * 7 - 1,
  );

  return (
    <>
      <Field label={t('series.form.weekday')}>
        <View
          role="radiogroup"
          aria-label={t('series.form.weekday')}
          style={styles.weekdays}
        >
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekday(weekday, 'weekdayShort')}
              aria-label={formatWeekday(weekday)}
              isSelected={weekday === schedule.weekday}
              onPress={() => update({ weekday })}
              style={[styles.weekday, isNarrow && styles.quarter]}
            />
          ))}
        </View>
      </Field>
      <View style={styles.fields}>
        <TimeField
          label={t('series.form.time')}
          icon={Clock}
          value={schedule.startTime}
          onChange={(startTime) => update({ startTime })}
          style={styles.timeField}
        />
        <DateField
          label={t('series.form.startDate')}
          value={schedule.startDate}
          minDate={getToday()}
          onChange={(startDate) => update({ startDate })}
          style={styles.dateField}
        />
      </View>
      <SegmentedControl
        options={[
          { value: 'openEnded', label: t('series.openEnded') },
          { value: 'untilDate', label: t('series.form.hasEndDate') },
        ]}
        value={schedule.endDate ? 'untilDate' : 'openEnded'}
        onChange={(mode) =>
          update({
            endDate:
              mode === 'openEnded'
                ? null
                : (schedule.endDate ?? defaultEndDate),
          })
        }
      />
      {schedule.endDate && (
        <DateField
          label={t('series.form.endDate')}
          value={schedule.endDate}
          minDate={schedule.startDate}
          onChange={(endDate) => update({ endDate })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  weekday: {
    flexGrow: 1,
    flexBasis: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    borderRadius: radius.control,
  },
  quarter: { flexGrow: 0, flexBasis: '23.5%' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  timeField: { flexGrow: 1, flexBasis: 135 },
  dateField: { flexGrow: 1, flexBasis: 190 },
});
