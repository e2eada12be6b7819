import { useQuery } from '@tanstack/react-query';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DatePickerSheet, type DateRange } from '@/components/DatePickerSheet';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TabHeader } from '@/components/TabHeader';
import { usePanel } from '@/features/panel/panel-context';
import { getReportOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDateRange } from '@/utils/dates';
import { checkPeriodLength } from './check-period-length';
import { getPresetRange, PRESETS, type Preset } from './periods';
import { ReportContent } from './ReportContent';
import { ReportSkeleton } from './ReportSkeleton';
import { useReportDate } from './use-report-date';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const today = useReportDate();
  const [period, setPeriod] = useState<Preset | DateRange>('last7Days');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = typeof period !== 'string';
  const range = isCustom ? period : getPresetRange(period, today);
  // As a key, it resets the scroll position and the selected bar for each period.
  const rangeKey = `${range.from}/${range.to}`;
  const reportQuery = useQuery(getReportOptions({ path, query: range }));

  const selectCustomRange = (customRange: DateRange): void => {
    if (checkPeriodLength(customRange)) setPeriod(customRange);
  };

  return (
    <Screen isTab>
      <TabHeader
        title={t('common.tabs.reports')}
        trailing={
          <Button
            variant="tonal"
            isCompact
            icon={Calendar}
            label={t('reports.customRange')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      >
        {/* The key scrolls the row back to the chip of a newly picked range. */}
        <ChipRow key={isCustom ? rangeKey : 'presets'}>
          {isCustom && (
            <Chip
              label={formatDateRange(range.from, range.to)}
              isSelected
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`reports.presets.${preset}`)}
              isSelected={preset === period}
              onPress={() => setPeriod(preset)}
            />
          ))}
        </ChipRow>
      </TabHeader>
      <ScrollContent key={rangeKey} onRefresh={reportQuery.refetch}>
        <QueryContent query={reportQuery} skeleton={<ReportSkeleton />}>
          {(report) => <ReportContent report={report} />}
        </QueryContent>
      </ScrollContent>
      {isPickerOpen && (
        <DatePickerSheet
          title={t('reports.rangeTitle')}
          mode="range"
          initialRange={range}
          onSelect={selectCustomRange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
