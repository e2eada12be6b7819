import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  type AnimatedRef,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { FAB_CLEARANCE } from '@/components/Fab';
import { useNow } from '@/hooks/use-now';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { spacing } from '@/theme/tokens';
import { NowLine, type NowLineColumn } from './NowLine';
import {
  getInitialScrollOffset,
  getNowOffset,
  type TimeScale,
} from './time-scale';
import { TIME_AXIS_WIDTH, TimeAxis } from './TimeAxis';

/** Keeps the first and the last hour's label inside the scroll view. */
export const TIMELINE_PADDING = spacing.md;

interface TimelineProps {
  scale: TimeScale;
  /** Where the timeline opens, unless the current time is on the scale. */
  firstBookingOffset?: number;
  nowLineColumn?: NowLineColumn;
  hasFloatingButton: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onScroll?: ScrollHandlerProcessed;
  onRefresh(): Promise<unknown>;
  children: ReactNode;
}

const NOW_INTERVAL_MS = 10_000;

/** A time axis and a now line that scroll vertically with the columns in `children`. */
export function Timeline({
  scale,
  firstBookingOffset = 0,
  nowLineColumn,
  hasFloatingButton,
  scrollRef,
  onScroll,
  onRefresh,
  children,
}: TimelineProps): ReactNode {
  const nowMs = useNow(NOW_INTERVAL_MS);
  const nowOffset = getNowOffset(scale, nowMs);
  const paddingBottom = hasFloatingButton ? FAB_CLEARANCE : TIMELINE_PADDING;
  const hasScrolledRef = useRef(false);
  const scrollToInitialOffset = ({ nativeEvent }: LayoutChangeEvent): void => {
    const viewportHeight = nativeEvent.layout.height;
    if (hasScrolledRef.current || viewportHeight === 0) return;
    hasScrolledRef.current = true;
    const y = getInitialScrollOffset(
      scale,
      nowOffset ?? firstBookingOffset,
      viewportHeight - TIMELINE_PADDING - paddingBottom,
    );
    scrollRef.current?.scrollTo({ y, animated: false });
  };

  return (
    <Animated.ScrollView
      ref={scrollRef}
      refreshControl={useRefreshControl(onRefresh)}
      onScroll={onScroll}
      onLayout={scrollToInitialOffset}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingTop: TIMELINE_PADDING,
        paddingBottom,
      }}
    >
      <View style={[styles.body, { height: scale.height }]}>
        <TimeAxis scale={scale} nowOffset={nowOffset} />
        {children}
        {nowOffset !== undefined && (
          <NowLine nowMs={nowMs} offset={nowOffset} column={nowLineColumn} />
        )}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', paddingLeft: TIME_AXIS_WIDTH },
});
