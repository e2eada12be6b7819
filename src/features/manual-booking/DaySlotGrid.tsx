import type { UseQueryResult } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { QueryContent } from '@/components/QueryContent';
import { SlotGrid } from '@/components/slots/SlotGrid';
import { SlotGridSkeleton } from '@/components/slots/SlotGridSkeleton';
import { getErrorCode } from '@/services/api/errors';
import type { PanelSlotGrid } from '@/services/api/generated';

interface DaySlotGridProps {
  query: UseQueryResult<PanelSlotGrid, unknown>;
  currentDate: string;
  selectedStart: string | undefined;
  onSelect(start: string): void;
}

/** One date's slots. The past slots of `currentDate` are hidden unless selected; an earlier date shows all of its own. */
export function DaySlotGrid({
  query,
  currentDate,
  selectedStart,
  onSelect,
}: DaySlotGridProps): ReactNode {
  const { t } = useTranslation();
  if (getErrorCode(query.error) === 'validation_failed') {
    return <Callout tone="red" message={t('booking.tooLong')} />;
  }
  return (
    <QueryContent query={query} skeleton={<SlotGridSkeleton />}>
      {({ date, isClosed, slots }) => {
        const visibleSlots = slots.filter(
          ({ isPast, start }) =>
            !isPast || start === selectedStart || date < currentDate,
        );
        return (
          <>
            {!visibleSlots.some(({ status }) => status === 'free') && (
              <Callout
                tone="neutral"
                icon={CalendarOff}
                message={t(
                  isClosed
                    ? 'manualBooking.time.closed'
                    : 'manualBooking.time.noneFree',
                )}
              />
            )}
            <SlotGrid
              date={date}
              slots={visibleSlots}
              selectedStart={selectedStart}
              onSelect={onSelect}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
