import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { DayButton } from '@/features/agenda/DayButton';
import {
  createTimeScale,
  getHourRange,
} from '@/features/agenda/timeline/time-scale';
import { TIME_AXIS_WIDTH } from '@/features/agenda/timeline/TimeAxis';
import { Timeline } from '@/features/agenda/timeline/Timeline';
import type { AgendaDay } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';
import { WeekColumn } from './WeekColumn';

interface WeekGridProps {
  monday: string;
  days: AgendaDay[];
  currentDate: string;
  onDayPress(date: string): void;
  onRefresh(): Promise<unknown>;
}

const HOUR_HEIGHT = 56;

export function WeekGrid({
  monday,
  days,
  currentDate,
  onDayPress,
  onRefresh,
}: WeekGridProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const width = (useWindowDimensions().width - TIME_AXIS_WIDTH) / days.length;
  const hourRange = getHourRange(days);
  const currentIndex = days.findIndex(({ date }) => date === currentDate);
  const isCurrentWeek = currentIndex >= 0;
  const axisDate = isCurrentWeek ? currentDate : monday;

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
        scale={createTimeScale(axisDate, hourRange, HOUR_HEIGHT)}
        nowLineColumn={{ left: currentIndex * width, width }}
        hasFloatingButton={!isCurrentWeek}
        scrollRef={scrollRef}
        onRefresh={onRefresh}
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
