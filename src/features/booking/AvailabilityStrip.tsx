import type { ReactNode } from 'react';
import type { DateStripDay } from '@/components/slots/DateButton';
import { DateStrip } from '@/components/slots/DateStrip';
import { i18n } from '@/i18n';
import type { DaySlots } from '@/services/api/generated';
import { countFreeSlots } from './slot-lookup';

interface AvailabilityStripProps {
  days: DaySlots[];
  selectedDate: string;
  onSelect(date: string): void;
}

function toStripDay(day: DaySlots): DateStripDay {
  const { date, isClosed, slots } = day;
  const freeCount = countFreeSlots(day);
  if (freeCount > 0) {
    const caption = i18n.t('booking.day.free', { freeCount });
    return { date, caption, isAvailable: true };
  }
  if (isClosed) return { date, caption: i18n.t('common.closed') };
  const hasSlots = slots.length > 0;
  return { date, caption: i18n.t(`booking.day.${hasSlots ? 'full' : 'none'}`) };
}

/** The date strip, with each date's number of free slots. */
export function AvailabilityStrip({
  days,
  ...props
}: AvailabilityStripProps): ReactNode {
  return <DateStrip days={days.map(toStripDay)} {...props} />;
}
