import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { DateRange } from '@/components/DatePickerSheet';
import { useBookingsExport } from './use-bookings-export';

export function ExportBookingsButton({ from, to }: DateRange): ReactNode {
  const { t } = useTranslation();
  const csvExport = useBookingsExport();
  return (
    <Button
      variant="tonal"
      icon={FileDown}
      label={t('reports.export')}
      isBusy={csvExport.isPending}
      requiresConnection
      onPress={() => csvExport.mutate({ from, to })}
    />
  );
}
