import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import type { Frame } from './booking-frames';

const STRIPE_SPACING = 12;
const STRIPE_WIDTH = 3;

// Stripes start from the grid's origin, so that adjacent areas line up.
function createStripePath({ left, top, width, height }: Frame): string {
  const firstY = -((left + top) % STRIPE_SPACING);
  const stripeCount = Math.ceil((width + height) / STRIPE_SPACING) + 2;
  const length = width + 2 * STRIPE_WIDTH;
  return Array.from({ length: stripeCount }, (_, index) => {
    const y = firstY + index * STRIPE_SPACING;
    return `M${-STRIPE_WIDTH} ${y}l${length} ${-length}`;
  }).join('');
}

interface HatchedAreaProps {
  frame: Frame;
  label?: string;
}

/** Closed time. Touches pass through it. */
export function HatchedArea({ frame, label }: HatchedAreaProps): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  return (
    <View style={[styles.area, frame]}>
      <Svg
        width={frame.width}
        height={frame.height}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={createStripePath(frame)}
          stroke={palette.border}
          strokeOpacity={0.6}
          strokeWidth={STRIPE_WIDTH}
        />
      </Svg>
      {label ? (
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  area: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  label: {
    alignSelf: 'flex-start',
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: palette.surface,
  },
}));
