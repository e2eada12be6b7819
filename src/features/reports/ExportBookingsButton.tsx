import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { DateRange } from '@/components/DatePickerSheet';
import { usePanel } from '@/features/panel/panel-context';
import { useCsvExport } from '@/features/panel/use-csv-export';
import { exportBookings } from '@/services/api/generated';

export function ExportBookingsButton({ from, to }: DateRange): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const csvExport = useCsvExport(
    t('reports.exportFileName', { from, to }),
    (options) => exportBookings({ ...options, path, query: { from, to } }),
  );
  return (
    <Button
      variant="tonal"
      icon={FileDown}
      label={t('reports.export')}
      isBusy={csvExport.isPending}
      requiresConnection
      onPress={csvExport.mutate}
    />
  );
}
