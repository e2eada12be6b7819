import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { usePanel } from '@/features/panel/panel-context';
import { useCsvExport } from '@/features/panel/use-csv-export';
import { exportCustomers } from '@/services/api/generated';
import { getToday } from '@/utils/dates';

export function ExportCustomersButton(): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const csvExport = useCsvExport(
    () => t('customers.exportFileName', { date: getToday() }),
    (options) => exportCustomers({ ...options, path }),
  );
  return (
    <Button
      variant="tonal"
      isCompact
      icon={FileDown}
      label="CSV"
      aria-label={t('customers.export')}
      isBusy={csvExport.isPending}
      requiresConnection
      onPress={csvExport.mutate}
    />
  );
}
