import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { formatPrice } from '@/utils/money';
import { MAX_BAR_HEIGHT, useStyles } from './BarChart.styles';
import type { BarUnit, ChartBar } from './chart-bars';
import { formatAxisLabels, formatBarPeriod } from './format';

interface BarChartProps {
  bars: ChartBar[];
  unit: BarUnit;
  selectedBar: ChartBar;
  onSelect(index: number): void;
}

/** Keeps the value label inside the card when an outer bar is selected. */
const LABEL_MARGIN_PERCENT = 8;

export function BarChart({
  bars,
  unit,
  selectedBar,
  onSelect,
}: BarChartProps): ReactNode {
  const styles = useStyles();
  const maxKurus = Math.max(1, ...bars.map((bar) => bar.revenueKurus));
  const axisLabels = formatAxisLabels(bars, unit);
  const centerPercent = ((bars.indexOf(selectedBar) + 0.5) / bars.length) * 100;
  const labelPercent = Math.min(
    Math.max(centerPercent, LABEL_MARGIN_PERCENT),
    100 - LABEL_MARGIN_PERCENT,
  );

  return (
    <View>
      <AppText
        aria-hidden
        variant="caption"
        weight="bold"
        isNumeric
        isCentered
        allowFontScaling={false}
        style={[styles.value, { left: `${labelPercent}%` }]}
      >
        {formatPrice(selectedBar.revenueKurus)}
      </AppText>
      <View role="radiogroup" style={styles.row}>
        {bars.map((bar, index) => (
          <Pressable
            key={bar.from}
            role="radio"
            aria-label={`${formatBarPeriod(bar)}: ${formatPrice(bar.revenueKurus)}`}
            aria-checked={bar === selectedBar}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View
              style={[
                styles.track,
                bar === selectedBar && styles.selectedTrack,
              ]}
            >
              <View
                style={[
                  styles.bar,
                  bar === selectedBar && styles.selectedBar,
                  { height: (bar.revenueKurus / maxKurus) * MAX_BAR_HEIGHT },
                ]}
              />
            </View>
          </Pressable>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        {axisLabels.map((label, index) => (
          <View key={index} style={styles.column}>
            {label && (
              <AppText
                variant="caption"
                weight="regular"
                color="muted"
                isCentered
                allowFontScaling={false}
                style={styles.axisLabel}
              >
                {label}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
