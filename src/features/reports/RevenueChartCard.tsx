import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { Report } from '@/services/api/generated';
import { formatDateRange } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';
import { BarChart } from './BarChart';
import { groupDailyTotals, selectBarUnit } from './chart-bars';
import { formatBarPeriod } from './format';
import { useStyles } from './ReportsScreen.styles';

/** The chart starts on its highest bar. The arrows reach bars that are too narrow for a thumb. */
export function RevenueChartCard({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const unit = selectBarUnit(report.dailyTotals.length);
  const bars = groupDailyTotals(report.dailyTotals, unit);
  const [selectedIndex, setSelectedIndex] = useState(() => {
    const revenues = bars.map((bar) => bar.revenueKurus);
    return revenues.indexOf(Math.max(...revenues));
  });
  const selectedBar = bars[selectedIndex];
  if (!selectedBar) return null;

  const selectBar = (index: number): void => {
    playSelectionHaptic();
    setSelectedIndex(index);
  };

  return (
    <Card>
      <View style={styles.cardHeading}>
        <AppText role="heading" variant="subheading">
          {t(`reports.chartTitle.${unit}`)}
        </AppText>
        <AppText variant="caption" weight="regular" color="muted">
          {formatDateRange(report.from, report.to)}
        </AppText>
      </View>
      <BarChart
        bars={bars}
        unit={unit}
        selectedBar={selectedBar}
        onSelect={selectBar}
      />
      <Row gap="xs" style={styles.barDetails}>
        <IconButton
          icon={ChevronLeft}
          label={t('reports.previousBar')}
          isDisabled={selectedIndex === 0}
          onPress={() => selectBar(selectedIndex - 1)}
        />
        <View aria-live="polite" style={styles.fill}>
          <AppText variant="label" isCentered>
            {formatBarPeriod(selectedBar)}
          </AppText>
          <AppText variant="caption" color="muted" isCentered>
            {joinDetails(
              formatPrice(selectedBar.revenueKurus),
              t('agenda.bookingCount', { count: selectedBar.bookingCount }),
            )}
          </AppText>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('reports.nextBar')}
          isDisabled={selectedIndex === bars.length - 1}
          onPress={() => selectBar(selectedIndex + 1)}
        />
      </Row>
    </Card>
  );
}
