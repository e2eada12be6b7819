import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import {
  getBookingAppearance,
  formatCustomerLabel,
} from '@/features/agenda/booking-presentation';
import type { BookingFrame } from '@/features/agenda/timeline/booking-frames';
import { useAppTheme } from '@/theme/theme';
import { getInitials } from '@/utils/text';

const GAP = 1;
const MIN_WIDTH_WITH_NAME = 32;
const MIN_CONTENT_SIZE = 12;
const LINE_HEIGHT = 12;

/** A booking in the week grid: a name or an initial and an icon, as far as they fit. */
export function WeekBlock({ frame }: { frame: BookingFrame }): ReactNode {
  const { booking, left, top, width, height } = frame;
  const { tone, icon: Icon } = getBookingAppearance(booking);
  const colors = useAppTheme().palette.tones[tone];
  const isWide = width >= MIN_WIDTH_WITH_NAME;
  // A confirmed app booking has no icon, so that the others stand out in a full week.
  const isConfirmedAppBooking =
    booking.status === 'confirmed' && booking.source === 'app';
  const hasOneLine = Math.min(width, height) >= MIN_CONTENT_SIZE;
  const hasTwoLines = hasOneLine && height > 2 * LINE_HEIGHT + 2;
  const hasIcon = !isConfirmedAppBooking && (isWide ? hasTwoLines : hasOneLine);
  const hasName = hasIcon ? hasTwoLines : hasOneLine;

  return (
    <View
      style={[
        styles.block,
        isWide ? styles.named : styles.narrow,
        {
          left,
          top: top + GAP,
          width: width - GAP,
          height: height - GAP,
          backgroundColor: colors.soft,
          borderColor: colors.strong,
        },
      ]}
    >
      {hasName && (
        <AppText
          variant="caption"
          weight="semibold"
          color={tone}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          {isWide
            ? formatCustomerLabel(booking).split(' ')[0]
            : getInitials(booking.customerName).charAt(0)}
        </AppText>
      )}
      {hasIcon && <Icon size={9} color={colors.foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', overflow: 'hidden', borderRadius: 3 },
  named: { paddingTop: 1, paddingLeft: 2, gap: 1, borderLeftWidth: 2 },
  narrow: { alignItems: 'center', paddingTop: 1, borderTopWidth: 2 },
  name: { fontSize: 10, lineHeight: LINE_HEIGHT },
});
