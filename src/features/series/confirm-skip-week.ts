import { requestConfirmation } from '@/components/confirmation-store';
import { i18n } from '@/i18n';
import type { PanelBooking } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';

export function confirmSkipWeek({ start }: PanelBooking): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('series.skip.title'),
    message: i18n.t('series.skip.message', { date: formatDateTime(start) }),
    confirmLabel: i18n.t('series.skip.confirm'),
    cancelLabel: i18n.t('agenda.keepBooking'),
    isDestructive: true,
  });
}
