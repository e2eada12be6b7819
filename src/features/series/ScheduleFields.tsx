import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/DateField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TimeField } from '@/components/TimeField';
import { WeekdayField } from '@/components/WeekdayField';
import type { Series } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { addDays, getToday } from '@/utils/dates';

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

export function ScheduleFields({
  schedule,
  onChange,
}: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const update = (changes: Partial<SeriesSchedule>): void =>
    onChange({ ...schedule, ...changes });
  const defaultEndDate = addDays(
    schedule.startDate,
    DEFAULT_WEEK_COUNT * 7 - 1,
  );

  return (
    <>
      <WeekdayField
        role="radio"
        label={t('series.form.weekday')}
        selectedWeekdays={[schedule.weekday]}
        onPress={(weekday) => update({ weekday })}
      />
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
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  timeField: { flexGrow: 1, flexBasis: 135 },
  dateField: { flexGrow: 1, flexBasis: 190 },
});
