import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditorActions } from '@/components/EditorActions';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toast-store';
import { useCatalogQuery } from '@/features/catalog/use-catalog-query';
import { usePanel } from '@/features/panel/panel-context';
import { setBusinessHoursMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { checkWeeklyHours } from './check-weekly-hours';
import { ClosuresTab } from './ClosuresTab';
import { useStyles } from './HoursScreen.styles';
import { ResourceHoursList } from './ResourceHoursList';
import { useAffectedBookings } from './use-affected-bookings';
import { useDraft } from './use-draft';
import { WeeklyHoursEditor } from './WeeklyHoursEditor';
import { WeeklyHoursSkeleton } from './WeeklyHoursSkeleton';

type HoursTab = 'weekly' | 'closures' | 'resources';

export function HoursScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { path, businessName, businessType } = usePanel();
  const [tab, setTab] = useState<HoursTab>('weekly');
  const catalogQuery = useCatalogQuery();
  const draft = useDraft(catalogQuery.data?.weeklyHours);
  const weeklyHours = draft.value ?? [];
  const saveHours = useAffectedBookings({
    ...setBusinessHoursMutation(),
    async onSuccess() {
      await catalogQuery.refetch();
      draft.clear();
      showToast(t('hours.saved'));
    },
  });
  const submit = (): void => {
    if (checkWeeklyHours(weeklyHours))
      saveHours.mutate({ path, body: { weeklyHours } });
  };

  return (
    <Screen
      footer={
        draft.hasChanges && (
          <EditorActions onSave={submit} isSaving={saveHours.isPending} />
        )
      }
    >
      <StackHeader title={t('hours.title')} subtitle={businessName} />
      <View style={styles.tabs}>
        <SegmentedControl<HoursTab>
          options={[
            { value: 'weekly', label: t('hours.tabs.weekly') },
            { value: 'closures', label: t('hours.tabs.closures') },
            {
              value: 'resources',
              label: t(`catalog.resources.${businessType}.title`),
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'weekly' && (
        <ScrollContent onRefresh={catalogQuery.refetch}>
          <QueryContent query={catalogQuery} skeleton={<WeeklyHoursSkeleton />}>
            {() => (
              <WeeklyHoursEditor week={weeklyHours} onChange={draft.setValue} />
            )}
          </QueryContent>
        </ScrollContent>
      )}
      {tab === 'closures' && <ClosuresTab />}
      {tab === 'resources' && (
        <ScrollContent onRefresh={catalogQuery.refetch}>
          <QueryContent query={catalogQuery}>
            {({ resources }) => <ResourceHoursList resources={resources} />}
          </QueryContent>
        </ScrollContent>
      )}
      {saveHours.affectedBookingsSheet}
    </Screen>
  );
}
