import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { createStyleHook } from '@/theme/create-style-hook';
import { typography } from '@/theme/tokens';
import { formatTime, HOUR_MS } from '@/utils/dates';
import { type TimeScale } from './time-scale';

export const TIME_AXIS_WIDTH = 52;

// Half of the now line's label, plus an hour's label below its line at the largest text size.
const MIN_LABEL_DISTANCE = 24;

interface TimeAxisProps {
  scale: TimeScale;
  /** An hour's label gives way to the label of the now line at this offset. */
  nowOffset: number | undefined;
}

/** A label and a line for each hour. */
export function TimeAxis({
  scale,
  nowOffset = Infinity,
}: TimeAxisProps): ReactNode {
  const styles = useStyles();
  return Array.from({ length: scale.hourCount + 1 }, (_, hourIndex) => {
    const top = hourIndex * scale.hourHeight;
    return (
      <View key={hourIndex} aria-hidden style={[styles.hour, { top }]}>
        {Math.abs(top - nowOffset) >= MIN_LABEL_DISTANCE && (
          <AppText
            variant="caption"
            weight="regular"
            color="muted"
            isNumeric
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {formatTime(scale.startMs + hourIndex * HOUR_MS)}
          </AppText>
        )}
        <View style={styles.line} />
      </View>
    );
  });
}

const useStyles = createStyleHook(({ palette }) => ({
  hour: { position: 'absolute', left: 0, right: 0 },
  label: {
    position: 'absolute',
    top: -typography.caption.lineHeight / 2,
    width: TIME_AXIS_WIDTH,
  },
  line: {
    height: 1,
    marginLeft: TIME_AXIS_WIDTH,
    backgroundColor: palette.border,
  },
}));
