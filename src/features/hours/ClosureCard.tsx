import { useMutation } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { requestConfirmation } from '@/components/confirmation-store';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { Closure } from '@/services/api/generated';
import { deleteClosureMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme/tokens';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTime,
} from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';

function formatPeriod({ start, end, startDate, endDate }: Closure): string {
  if (!startDate || !endDate)
    return `${formatDateTime(start, 'short')} – ${formatTime(end)}`;
  return startDate === endDate
    ? formatDate(startDate)
    : formatDateRange(startDate, endDate);
}

export function ClosureCard({ closure }: { closure: Closure }): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const deleteClosure = useMutation({
    ...deleteClosureMutation(),
    onSuccess: () => showToast(t('hours.closures.deleted')),
  });
  const period = formatPeriod(closure);
  const scope = closure.resourceName ?? t('hours.closures.wholeBusiness');

  const confirmDelete = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('hours.closures.deleteTitle'),
      message: joinDetails(period, scope),
      confirmLabel: t('hours.closures.deleteConfirm'),
    });
    if (isConfirmed)
      deleteClosure.mutate({ path: { ...path, closureId: closure.id } });
  };

  return (
    <Card isFlush>
      <ListRow
        leading={
          closure.startDate ? (
            <IconTile icon={CalendarOff} tone="amber" />
          ) : (
            <IconTile icon={Clock} tone="violet" />
          )
        }
        title={period}
        subtitle={joinDetails(scope, closure.reason)}
        trailing={
          <IconButton
            icon={Trash}
            color="muted"
            label={t('hours.closures.deleteLabel', { period })}
            isDisabled={deleteClosure.isPending}
            requiresConnection
            onPress={confirmDelete}
          />
        }
        style={{ paddingRight: spacing.sm }}
      />
    </Card>
  );
}
