import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/components/DatePickerSheet';
import { usePanel } from '@/features/panel/panel-context';
import { useCsvExport } from '@/features/panel/use-csv-export';
import { exportBookings } from '@/services/api/generated';

export function useBookingsExport(): UseMutationResult<void, Error, DateRange> {
  const { t } = useTranslation();
  const { path } = usePanel();
  return useCsvExport<DateRange>(
    ({ from, to }) => t('reports.exportFileName', { from, to }),
    (options, query) => exportBookings({ ...options, path, query }),
  );
}
