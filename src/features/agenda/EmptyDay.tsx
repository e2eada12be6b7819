import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { usePanel } from '@/features/panel/panel-context';
import type { AgendaDay } from '@/services/api/generated';

/** In place of the grid: a business without resources, or a closed day without bookings. */
export function EmptyDay({ day }: { day: AgendaDay }): ReactNode {
  const { t } = useTranslation();
  const { businessType, hasPermission } = usePanel();

  if (day.resources.length === 0) {
    const action = {
      label: t('manualBooking.openCatalog'),
      onPress: () => router.push('/catalog'),
    };
    return (
      <EmptyState
        icon={Columns3}
        title={t(`catalog.resources.${businessType}.emptyTitle`)}
        hint={t('agenda.noResourcesHint')}
        action={hasPermission('catalog') ? action : undefined}
      />
    );
  }

  const closureReason = day.resources
    .flatMap(({ closedRanges }) => closedRanges)
    .find(({ kind }) => kind === 'closure')?.label;
  return (
    <EmptyState
      icon={DoorClosed}
      tone="neutral"
      title={t('agenda.closedDay.title')}
      hint={closureReason || t('agenda.closedDay.hint')}
    />
  );
}
