import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorActions } from '@/components/EditorActions';
import { NotFoundState } from '@/components/NotFoundState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toast-store';
import { useCatalogQuery } from '@/features/catalog/use-catalog-query';
import { usePanel } from '@/features/panel/panel-context';
import { setResourceHoursMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { checkWeeklyHours } from './check-weekly-hours';
import { ResourceHoursEditor, type ResourceHours } from './ResourceHoursEditor';
import { useAffectedBookings } from './use-affected-bookings';
import { useDraft } from './use-draft';

export function ResourceHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
  const catalogQuery = useCatalogQuery();
  const resource = catalogQuery.data?.resources.find(
    ({ id }) => id === resourceId,
  );
  const draft = useDraft<ResourceHours>(
    resource && { weeklyHours: resource.weeklyHours, breaks: resource.breaks },
  );
  const saveHours = useAffectedBookings({
    ...setResourceHoursMutation(),
    async onSuccess() {
      await catalogQuery.refetch();
      draft.clear();
      showToast(t('hours.saved'));
    },
  });
  const submit = (): void => {
    if (draft.value && checkWeeklyHours(draft.value.weeklyHours ?? []))
      saveHours.mutate({ path: { ...path, resourceId }, body: draft.value });
  };

  return (
    <Screen
      footer={
        draft.hasChanges && (
          <EditorActions onSave={submit} isSaving={saveHours.isPending} />
        )
      }
    >
      <StackHeader
        title={resource?.name ?? t('hours.title')}
        subtitle={resource && t('hours.title')}
      />
      <ScrollContent onRefresh={catalogQuery.refetch}>
        <QueryContent query={catalogQuery}>
          {(catalog) =>
            draft.value ? (
              <ResourceHoursEditor
                value={draft.value}
                businessHours={catalog.weeklyHours}
                onChange={draft.setValue}
              />
            ) : (
              <NotFoundState />
            )
          }
        </QueryContent>
      </ScrollContent>
      {saveHours.affectedBookingsSheet}
    </Screen>
  );
}
