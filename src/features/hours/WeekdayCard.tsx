import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SwitchIndicator } from '@/components/SwitchIndicator';
import { Touchable } from '@/components/Touchable';
import type { DayHours } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatWeekday } from '@/utils/dates';
import { TimeRangeFields } from './TimeRangeFields';

interface WeekdayCardProps {
  day: number;
  /** Undefined on a closed day. */
  hours: DayHours | undefined;
  error?: string;
  onToggle(): void;
  onChange(hours: DayHours): void;
  onCopy(): void;
}

export function WeekdayCard({
  day,
  hours,
  error,
  onToggle,
  onChange,
  onCopy,
}: WeekdayCardProps): ReactNode {
  const { t } = useTranslation();
  const dayName = formatWeekday(day);
  return (
    <Card isFlush>
      <Row gap="xxs">
        <Touchable
          role="switch"
          aria-label={dayName}
          aria-checked={Boolean(hours)}
          onPress={onToggle}
          style={styles.toggle}
        >
          <SwitchIndicator isOn={Boolean(hours)} />
          <AppText variant="subheading" style={styles.name}>
            {dayName}
          </AppText>
          {!hours && (
            <AppText variant="bodySmall" color="muted">
              {t('common.closed')}
            </AppText>
          )}
        </Touchable>
        {hours && (
          <IconButton
            icon={Copy}
            color="accent"
            label={t('hours.weekly.copyLabel', { day: dayName })}
            onPress={onCopy}
            style={styles.copyButton}
          />
        )}
      </Row>
      {hours && (
        <View style={styles.times}>
          <TimeRangeFields
            value={{ startTime: hours.open, endTime: hours.close }}
            onChange={({ startTime, endTime }) =>
              onChange({ day, open: startTime, close: endTime })
            }
            hiddenLabels={{
              start: t('hours.weekly.open', { day: dayName }),
              end: t('hours.weekly.close', { day: dayName }),
            }}
            error={error}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
  copyButton: { marginRight: spacing.sm },
  times: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
