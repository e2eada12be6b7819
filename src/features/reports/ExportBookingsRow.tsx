import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { DatePickerSheet, type DateRange } from '@/components/DatePickerSheet';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/hooks/use-is-online';
import { getToday } from '@/utils/dates';
import { checkPeriodLength } from './check-period-length';
import { getPresetRange } from './periods';
import { useBookingsExport } from './use-bookings-export';

/** The bookings export outside Reports, since it needs only the `bookings` permission. */
export function ExportBookingsRow(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate, isPending } = useBookingsExport();
  const exportRange = (range: DateRange): void => {
    if (checkPeriodLength(range)) mutate(range);
  };

  return (
    <>
      <ListRow
        title={t('panelMenu.export')}
        subtitle={t('panelMenu.exportHint')}
        leading={<IconTile icon={FileDown} tone="neutral" />}
        trailing={
          isPending ? (
            <ActivityIndicator size={20} aria-label={t('common.loading')} />
          ) : undefined
        }
        disabled={!isOnline || isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={t('panelMenu.export')}
          mode="range"
          initialRange={getPresetRange('thisMonth', getToday())}
          onSelect={exportRange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
