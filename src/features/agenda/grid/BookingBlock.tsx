import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { formatTimeRange } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';
import {
  formatOrigin,
  formatServiceNames,
  getBookingOrigin,
  formatCustomerLabel,
} from '../booking-presentation';
import type { BookingFrame } from '../timeline/booking-frames';
import { BlockContent } from './BlockContent';
import { DRAG_DELAY_MS, isMovable } from './drag-target';

interface BookingBlockProps {
  frame: BookingFrame;
  canEdit: boolean;
  onPress(bookingId: string): void;
}

// The long press must fire before the drag starts, since the drag cancels the press.
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 100;

export function BookingBlock({
  frame,
  canEdit,
  onPress,
}: BookingBlockProps): ReactNode {
  const { t } = useTranslation();
  const { booking, ...position } = frame;
  const label = [
    formatCustomerLabel(booking),
    formatTimeRange(booking.start, booking.end),
    booking.resourceName,
    formatServiceNames(booking),
    t(`common.bookingStatus.${booking.status}`),
    formatOrigin(getBookingOrigin(booking)),
  ].join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => onPress(booking.id)}
      onLongPress={
        canEdit && isMovable(booking) ? playSelectionHaptic : undefined
      }
      style={({ pressed }) => [
        styles.block,
        position,
        pressed && styles.pressed,
      ]}
    >
      <BlockContent frame={frame} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  pressed: { opacity: 0.7 },
});
