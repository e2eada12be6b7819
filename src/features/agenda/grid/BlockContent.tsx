import type { ReactNode } from 'react';
import { View, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing, typography } from '@/theme/tokens';
import { formatTimeRange } from '@/utils/dates';
import {
  formatServiceNames,
  getBookingAppearance,
  formatCustomerLabel,
} from '../booking-presentation';
import type { BookingFrame } from '../timeline/booking-frames';

/** Text in the grid, and with it the height of an hour, grows up to this factor. */
export const MAX_GRID_FONT_SCALE = 1.5;

const VERTICAL_INSET = 8;
const MIN_WIDTH_WITH_TIME = 104;

interface BlockContentProps {
  frame: BookingFrame;
  isTimeHidden?: boolean;
}

/** A booking's colored card, with as many lines as its frame has room for. */
export function BlockContent({
  frame,
  isTimeHidden,
}: BlockContentProps): ReactNode {
  const { booking } = frame;
  const { tone, icon: Icon } = getBookingAppearance(booking);
  const colors = useAppTheme().palette.tones[tone];
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    typography.caption.lineHeight * Math.min(fontScale, MAX_GRID_FONT_SCALE);
  const lineCount = Math.floor((frame.height - VERTICAL_INSET) / lineHeight);
  const hasTime =
    !isTimeHidden && lineCount >= 3 && frame.width >= MIN_WIDTH_WITH_TIME;
  const textProps = {
    variant: 'caption',
    weight: 'regular',
    color: tone,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  } as const;

  return (
    <View
      style={[
        styles.card,
        lineCount < 2 && styles.singleLine,
        { backgroundColor: colors.soft, borderColor: colors.strong },
      ]}
    >
      <View style={styles.titleRow}>
        <AppText {...textProps} weight="semibold" style={styles.title}>
          {formatCustomerLabel(booking)}
        </AppText>
        <Icon size={12} color={colors.foreground} />
      </View>
      {lineCount >= 2 && (
        <AppText {...textProps} numberOfLines={lineCount - (hasTime ? 2 : 1)}>
          {formatServiceNames(booking)}
        </AppText>
      )}
      {hasTime && (
        <AppText {...textProps} isNumeric>
          {formatTimeRange(booking.start, booking.end)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    marginTop: 2,
    marginBottom: 1,
    marginLeft: 3,
    marginRight: 3,
    paddingTop: spacing.xs,
    paddingHorizontal: 6,
    borderLeftWidth: 3,
    borderRadius: radius.sm,
  },
  singleLine: { justifyContent: 'center', paddingTop: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flex: 1 },
});
