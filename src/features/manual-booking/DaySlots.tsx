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
import { getToday } from '@/utils/dates';

interface DaySlotsProps {
  query: UseQueryResult<PanelSlotGrid, unknown>;
  selectedStart: string | undefined;
  onSelect(start: string): void;
}

/** One date's slots. Today's past slots are hidden unless selected; an earlier date shows all of its own. */
export function DaySlots({
  query,
  selectedStart,
  onSelect,
}: DaySlotsProps): ReactNode {
  const { t } = useTranslation();
  if (getErrorCode(query.error) === 'validation_failed') {
    return <Callout tone="red" message={t('manualBooking.time.tooLong')} />;
  }
  return (
    <QueryContent query={query} skeleton={<SlotGridSkeleton />}>
      {({ date, isClosed, slots }) => {
        const visibleSlots = slots.filter(
          ({ isPast, start }) =>
            !isPast || start === selectedStart || date < getToday(),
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
