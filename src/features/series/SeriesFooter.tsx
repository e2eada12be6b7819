import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { SubmitBar } from '@/features/manual-booking/SubmitBar';
import type { SeriesPreview } from '@/services/api/generated';
import { formatPattern } from './format';
import type { SeriesSchedule } from './ScheduleFields';

interface SeriesFooterProps {
  schedule: SeriesSchedule;
  preview: SeriesPreview | undefined;
  isBusy: boolean;
  onSubmit(): void;
}

export function SeriesFooter({
  schedule,
  preview,
  ...props
}: SeriesFooterProps): ReactNode {
  const { t } = useTranslation();
  const weekCount = preview?.occurrences.length ?? 0;
  const freeCount = weekCount - (preview?.conflictCount ?? 0);
  const patternText = schedule.startTime
    ? formatPattern(schedule)
    : t('manualBooking.time.choose');
  return (
    <>
      {preview && freeCount === 0 && (
        <Callout tone="red" message={t('series.preview.noneFree')} />
      )}
      <SubmitBar
        title={
          preview
            ? t('series.preview.freeWeeks', { freeCount, weekCount })
            : patternText
        }
        subtitle={preview && patternText}
        label={t('common.save')}
        isDisabled={freeCount === 0}
        {...props}
      />
    </>
  );
}
