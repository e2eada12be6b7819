import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { HatchedArea } from '@/features/agenda/timeline/HatchedArea';
import { layOutBookings } from '@/features/agenda/timeline/booking-frames';
import {
  listFramesOutsideOpening,
  toVerticalFrame,
  type TimeScale,
} from '@/features/agenda/timeline/time-scale';
import type { AgendaDay } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';
import { WeekBlock } from './WeekBlock';

interface WeekColumnProps {
  day: AgendaDay;
  scale: TimeScale;
  width: number;
  onPress(date: string): void;
}

const COLUMN_PADDING = 2;
const MIN_BLOCK_HEIGHT = 4;

/** One day of the week grid, with a lane per resource. Its header is the accessible control. */
export function WeekColumn({
  day,
  scale,
  width,
  onPress,
}: WeekColumnProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const laneWidth = (width - COLUMN_PADDING) / day.resources.length;
  const lanes = day.resources.map((resource, laneIndex) => ({
    resource,
    position: {
      left: COLUMN_PADDING + laneIndex * laneWidth,
      width: laneWidth,
    },
  }));
  const closedFrames = [
    ...listFramesOutsideOpening(scale, day.isClosed ? null : day.opening).map(
      (frame) => ({ ...frame, left: 0, width }),
    ),
    ...(day.isClosed ? [] : lanes).flatMap(({ resource, position }) =>
      resource.closedRanges.map((range) => ({
        ...toVerticalFrame(scale, range),
        ...position,
      })),
    ),
  ];
  const bookingFrames = lanes.flatMap(({ resource, position }) =>
    layOutBookings(
      day.bookings.filter(({ resourceId }) => resourceId === resource.id),
      scale,
      { ...position, minBlockHeight: MIN_BLOCK_HEIGHT },
    ),
  );

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress(day.date)}
      style={({ pressed }) => [{ width }, pressed && styles.pressed]}
    >
      {closedFrames.map((frame) => (
        <HatchedArea key={`${frame.left}:${frame.top}`} frame={frame} />
      ))}
      {day.isClosed && (
        <AppText
          variant="caption"
          color="muted"
          isCentered
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.closedLabel}
        >
          {t('common.closed')}
        </AppText>
      )}
      <View style={styles.border} />
      {bookingFrames.map((frame) => (
        <WeekBlock key={frame.booking.id} frame={frame} />
      ))}
    </Pressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  pressed: { backgroundColor: palette.ripple },
  border: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: palette.border,
  },
  closedLabel: {
    marginTop: spacing.xs,
    fontSize: 10,
    backgroundColor: palette.surface,
  },
}));
