import { useRef, type ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { FAB_CLEARANCE } from '@/components/Fab';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing, typography } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';
import { getNowOffset, HOUR_MS, type TimeScale } from './time-scale';

export const TIME_AXIS_WIDTH = 52;
/** Keeps the first hour's label inside the scroll view. */
export const TIMELINE_TOP_PADDING = spacing.md;

interface TimelineProps {
  scale: TimeScale;
  /** The offset of the first booking, where the timeline opens unless the current time is on the scale. */
  firstBookingOffset?: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onRefresh(): Promise<unknown>;
  /** Drawn over the time axis and the columns. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A time axis and hour lines that scroll vertically with the columns in `children`. */
export function Timeline({
  scale,
  firstBookingOffset = 0,
  scrollRef,
  onRefresh,
  overlay,
  children,
}: TimelineProps): ReactNode {
  const styles = useStyles();
  const hasScrolledRef = useRef(false);
  const scrollToInitialOffset = (): void => {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const offset = getNowOffset(scale, Date.now()) ?? firstBookingOffset;
    scrollRef.current?.scrollTo({
      y: Math.max(0, offset - scale.hourHeight),
      animated: false,
    });
  };

  return (
    <Animated.ScrollView
      ref={scrollRef}
      refreshControl={useRefreshControl(onRefresh)}
      onContentSizeChange={scrollToInitialOffset}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.body, { height: scale.height }]}>
        {Array.from({ length: scale.hourCount + 1 }, (_, hourIndex) => (
          <View
            key={hourIndex}
            aria-hidden
            style={[styles.hour, { top: hourIndex * scale.hourHeight }]}
          >
            <AppText
              variant="caption"
              weight="regular"
              color="muted"
              isNumeric
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.hourLabel}
            >
              {formatTime(scale.startMs + hourIndex * HOUR_MS)}
            </AppText>
            <View style={styles.hourLine} />
          </View>
        ))}
        {children}
        <View style={styles.overlay}>{overlay}</View>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  content: { paddingTop: TIMELINE_TOP_PADDING, paddingBottom: FAB_CLEARANCE },
  body: { flexDirection: 'row', paddingLeft: TIME_AXIS_WIDTH },
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  hourLabel: {
    width: TIME_AXIS_WIDTH,
    marginTop: -typography.caption.lineHeight / 2,
  },
  hourLine: { flex: 1, height: 1, backgroundColor: palette.border },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
}));
