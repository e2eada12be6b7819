import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';
import { TIME_AXIS_WIDTH } from './TimeAxis';

/** Limits the line to one column, measured from the time axis. */
export interface NowLineColumn {
  left: number;
  width: number;
}

interface NowLineProps {
  nowMs: number;
  offset: number;
  column?: NowLineColumn;
}

const LABEL_HEIGHT = 20;

export function NowLine({ nowMs, offset, column }: NowLineProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const time = formatTime(nowMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('agenda.now', { time })}
      style={[styles.container, { top: offset - LABEL_HEIGHT / 2 }]}
    >
      <View style={styles.label}>
        <AppText
          variant="caption"
          weight="semibold"
          color="onAccent"
          isNumeric
          isCentered
          maxFontSizeMultiplier={1.15}
        >
          {time}
        </AppText>
      </View>
      <View
        style={[
          styles.line,
          column
            ? { marginLeft: column.left, width: column.width }
            : styles.fill,
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: {
    justifyContent: 'center',
    width: TIME_AXIS_WIDTH - spacing.sm,
    height: LABEL_HEIGHT,
    marginHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: palette.tones.red.foreground,
  },
  line: { height: 2, backgroundColor: palette.tones.red.strong },
  fill: { flex: 1 },
}));
