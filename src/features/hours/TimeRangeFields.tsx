import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { TimeField } from '@/components/TimeField';
import { endsNextDay } from './weekly-hours';

export interface ClockRange {
  startTime: string;
  endTime: string;
}

interface TimeRangeFieldsProps {
  value: ClockRange;
  onChange(range: ClockRange): void;
  /** Accessible names that replace the visible labels. */
  hiddenLabels?: { start: string; end: string };
  error?: string;
}

export function TimeRangeFields({
  value: { startTime, endTime },
  onChange,
  hiddenLabels,
  error,
}: TimeRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getHint = (): string | undefined => {
    if (startTime === endTime) return t('hours.range.fullDay');
    if (endsNextDay(startTime, endTime))
      return t('hours.range.endsNextDay', { time: endTime });
  };
  return (
    <Field error={error} hint={getHint()}>
      <Row gap="sm" style={styles.fields}>
        <TimeField
          label={hiddenLabels ? undefined : t('hours.range.start')}
          aria-label={hiddenLabels?.start}
          value={startTime}
          onChange={(time) => onChange({ startTime: time, endTime })}
          style={styles.field}
        />
        <TimeField
          label={hiddenLabels ? undefined : t('hours.range.end')}
          aria-label={hiddenLabels?.end}
          value={endTime}
          onChange={(time) => onChange({ startTime, endTime: time })}
          style={styles.field}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap' },
  field: { flexGrow: 1, minWidth: '45%' },
});
