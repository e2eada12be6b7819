import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/Callout';
import { QueryContent } from '@/components/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { SlotGridSkeleton } from '@/components/slots/SlotGridSkeleton';
import { radius, spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/dates';
import { AvailabilityStrip } from './AvailabilityStrip';
import { ResourceChips } from './ResourceChips';
import { findSlot, findVisibleDay } from './slot-lookup';
import { SlotPicker } from './SlotPicker';
import { StepLayout } from './StepLayout';
import { TotalFooter } from './TotalFooter';
import type { BookingFlow } from './use-booking-flow';

export function TimeStep({ flow }: { flow: BookingFlow }): ReactNode {
  const { t } = useTranslation();
  const { draft, movedBooking, selection, availabilityQuery } = flow;
  const days = availabilityQuery.data?.items ?? [];
  const day = findVisibleDay(days, draft);
  const selectDate = (date: string): void =>
    flow.updateDraft({ date, start: null });
  const slot = findSlot(days, draft.start)?.slot;
  const freeSlot = slot?.status === 'free' ? slot : undefined;
  const isUnchangedMove =
    movedBooking !== undefined &&
    movedBooking.start === freeSlot?.start &&
    [null, movedBooking.resourceId].includes(selection.resourceId);

  return (
    <StepLayout
      flow={flow}
      title={t(movedBooking ? 'booking.move.timeTitle' : 'booking.timeTitle')}
      toolbar={
        day && (
          <AvailabilityStrip
            days={days}
            selectedDate={day.date}
            onSelect={selectDate}
          />
        )
      }
      footer={
        <TotalFooter
          flow={flow}
          slot={freeSlot}
          canContinue={freeSlot !== undefined && !isUnchangedMove}
        />
      }
    >
      {movedBooking && (
        <Callout
          icon={CalendarClock}
          title={formatDateTime(movedBooking.start)}
          message={t('booking.move.currentTimeHint')}
        />
      )}
      {draft.steps[0] === 'time' && flow.qualifiedResources.length > 1 && (
        <ResourceChips flow={flow} />
      )}
      <QueryContent query={availabilityQuery} skeleton={<TimeSkeleton />}>
        {() =>
          day && (
            <SlotPicker
              flow={flow}
              days={days}
              day={day}
              onSelectDate={selectDate}
            />
          )
        }
      </QueryContent>
    </StepLayout>
  );
}

function TimeSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={104} height={18} />
      <Skeleton height={74} borderRadius={radius.control} />
      <SlotGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
