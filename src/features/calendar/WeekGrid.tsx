import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { DayButton } from '@/features/agenda/DayButton';
import { NowLine } from '@/features/agenda/timeline/NowLine';
import {
  createTimeScale,
  getHourRange,
} from '@/features/agenda/timeline/time-scale';
import { TIME_AXIS_WIDTH, Timeline } from '@/features/agenda/timeline/Timeline';
import type { AgendaDay } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';
import { WeekColumn } from './WeekColumn';

interface WeekGridProps {
  days: AgendaDay[];
  currentDate: string;
  onDayPress(date: string): void;
  onRefresh(): Promise<unknown>;
}

const HOUR_HEIGHT = 56;

export function WeekGrid({
  days,
  currentDate,
  onDayPress,
  onRefresh,
}: WeekGridProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const width = (useWindowDimensions().width - TIME_AXIS_WIDTH) / days.length;
  const hourRange = getHourRange(days);
  const currentScale = createTimeScale(currentDate, hourRange, HOUR_HEIGHT);
  const currentIndex = days.findIndex(({ date }) => date === currentDate);
  const nowColumn = { left: currentIndex * width, width };

  return (
    <>
      <View style={styles.header}>
        {days.map((day) => (
          <DayButton
            key={day.date}
            date={day.date}
            day={day}
            isCurrent={day.date === currentDate}
            onPress={onDayPress}
          />
        ))}
      </View>
      <Timeline
        scale={currentScale}
        scrollRef={scrollRef}
        onRefresh={onRefresh}
        overlay={
          currentIndex >= 0 && (
            <NowLine scale={currentScale} column={nowColumn} />
          )
        }
      >
        {days.map((day) => (
          <WeekColumn
            key={day.date}
            day={day}
            scale={createTimeScale(day.date, hourRange, HOUR_HEIGHT)}
            width={width}
            onPress={onDayPress}
          />
        ))}
      </Timeline>
    </>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  header: {
    flexDirection: 'row',
    paddingLeft: TIME_AXIS_WIDTH,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
}));
