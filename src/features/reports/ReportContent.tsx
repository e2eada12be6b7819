import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { usePanel } from '@/features/panel/panel-context';
import { i18n } from '@/i18n';
import type { Report } from '@/services/api/generated';
import { getToday } from '@/utils/dates';
import { formatPrice } from '@/utils/money';
import { ExportBookingsButton } from './ExportBookingsButton';
import { formatCount, formatPercent } from './format';
import { useStyles } from './ReportsScreen.styles';
import { RevenueChartCard } from './RevenueChartCard';
import { StatisticCard, type StatisticDetail } from './StatisticCard';
import { TopServicesCard } from './TopServicesCard';

function describeRevenueChange(changePercent: number | null): StatisticDetail {
  if (changePercent === null)
    return { text: i18n.t('reports.noPreviousRevenue'), color: 'muted' };
  if (changePercent === 0)
    return { text: i18n.t('reports.unchanged'), color: 'muted' };
  const percent = formatPercent(Math.abs(changePercent));
  return changePercent > 0
    ? { text: i18n.t('reports.increase', { percent }), color: 'green' }
    : { text: i18n.t('reports.decrease', { percent }), color: 'red' };
}

export function ReportContent({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasPermission } = usePanel();
  const { from, to, revenueKurus, occupancyPercent, bookingCount } = report;
  const hasBegun = from <= getToday();

  return (
    <Animated.View entering={FadeIn} style={styles.stack}>
      <View style={styles.statistics}>
        <StatisticCard
          label={t('reports.revenue')}
          value={formatPrice(revenueKurus)}
          detail={
            hasBegun
              ? describeRevenueChange(report.revenueChangePercent)
              : undefined
          }
        />
        <StatisticCard
          label={t('reports.occupancy')}
          value={
            occupancyPercent === null
              ? t('common.closed')
              : formatPercent(occupancyPercent)
          }
          detail={{
            text: t('agenda.bookingCount', { count: bookingCount }),
            color: 'muted',
          }}
        />
      </View>
      {revenueKurus > 0 ? (
        <>
          {from !== to && <RevenueChartCard report={report} />}
          <TopServicesCard services={report.topServices} />
        </>
      ) : (
        <Card isFlush>
          <EmptyState
            icon={ChartColumn}
            title={t('reports.emptyTitle')}
            hint={t('reports.emptyHint')}
          />
        </Card>
      )}
      <View style={styles.statistics}>
        <StatisticCard
          label={t('reports.noShows')}
          value={formatCount(report.noShowCount)}
        />
        <StatisticCard
          label={t('reports.cancellations')}
          value={formatCount(report.cancelledCount)}
        />
      </View>
      {hasPermission('bookings') && (
        <ExportBookingsButton from={from} to={to} />
      )}
      <AppText variant="caption" weight="regular" color="muted" isCentered>
        {t('reports.method', {
          amount: formatPrice(report.previousRevenueKurus),
        })}
      </AppText>
    </Animated.View>
  );
}
