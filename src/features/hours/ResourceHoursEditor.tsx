import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import type { DayHours, Resource } from '@/services/api/generated';
import { BreaksEditor } from './BreaksEditor';
import { WeeklyHoursEditor } from './WeeklyHoursEditor';

export type ResourceHours = Pick<Resource, 'weeklyHours' | 'breaks'>;

interface ResourceHoursEditorProps {
  value: ResourceHours;
  businessHours: DayHours[];
  onChange(value: ResourceHours): void;
}

export function ResourceHoursEditor({
  value: { weeklyHours, breaks },
  businessHours,
  onChange,
}: ResourceHoursEditorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        <ChoiceRow
          role="switch"
          title={t('hours.resource.followsBusiness')}
          subtitle={
            weeklyHours ? undefined : t('hours.resource.followsBusinessHint')
          }
          isChecked={!weeklyHours}
          onPress={() =>
            onChange({
              weeklyHours: weeklyHours ? null : businessHours,
              breaks,
            })
          }
        />
      </ListGroup>
      {weeklyHours && (
        <>
          <Callout message={t('hours.resource.withinBusinessHours')} />
          <WeeklyHoursEditor
            week={weeklyHours}
            onChange={(week) => onChange({ weeklyHours: week, breaks })}
          />
        </>
      )}
      <BreaksEditor
        breaks={breaks}
        onChange={(changed) => onChange({ weeklyHours, breaks: changed })}
      />
    </>
  );
}
