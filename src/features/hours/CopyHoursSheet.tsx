import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import type { DayHours } from '@/services/api/generated';
import { formatWeekday, WEEKDAYS } from '@/utils/dates';
import { toggleItem } from '@/utils/toggle-item';
import { formatClockRange } from './weekly-period';

interface CopyHoursSheetProps {
  source: DayHours;
  week: DayHours[];
  onCopy(days: number[]): void;
  onClose(): void;
}

/** Chooses the days that get the hours of `source`. The open days start selected. */
export function CopyHoursSheet({
  source,
  week,
  onCopy,
  onClose,
}: CopyHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const otherDays = WEEKDAYS.filter((day) => day !== source.day);
  const [selectedDays, setSelectedDays] = useState(
    otherDays.filter((day) => week.some((hours) => hours.day === day)),
  );
  return (
    <Sheet
      title={t('hours.weekly.copyTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('hours.weekly.copy')}
          isDisabled={selectedDays.length === 0}
          onPress={() => {
            onCopy(selectedDays);
            onClose();
          }}
        />
      }
    >
      <AppText variant="bodySmall" color="muted">
        {t('hours.weekly.copyHint', {
          range: formatClockRange(source.open, source.close),
        })}
      </AppText>
      <ListGroup>
        {otherDays.map((day) => (
          <ChoiceRow
            key={day}
            title={formatWeekday(day)}
            isChecked={selectedDays.includes(day)}
            onPress={() => setSelectedDays(toggleItem(selectedDays, day))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
