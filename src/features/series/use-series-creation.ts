import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { CreateSeriesData, SeriesPreview } from '@/services/api/generated';
import { createSeriesMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatConflicts } from './format';

interface SeriesCreation {
  createSeries(
    body: CreateSeriesData['body'],
    preview: SeriesPreview,
  ): Promise<void>;
  isCreating: boolean;
  isCreated: boolean;
}

/** Creates a series, asking first about the preview's conflicts, then returns to the list. */
export function useSeriesCreation(): SeriesCreation {
  const { t } = useTranslation();
  const { path } = usePanel();
  const { mutate, isPending, isSuccess } = useMutation({
    ...createSeriesMutation(),
    onSuccess: () => showToast(t('series.form.created')),
  });

  // In an effect, so that the discard guard is off before the screen is left.
  useEffect(() => {
    if (isSuccess) router.dismissTo('/series');
  }, [isSuccess]);

  return {
    async createSeries(body, { conflictCount, occurrences }) {
      const skipConflicts = conflictCount > 0;
      const isConfirmed =
        !skipConflicts ||
        (await requestConfirmation({
          title: t('series.preview.conflictsTitle'),
          message: formatConflicts(occurrences),
          confirmLabel: t('series.preview.conflictsConfirm'),
        }));
      if (isConfirmed) mutate({ path, body: { ...body, skipConflicts } });
    },
    isCreating: isPending,
    isCreated: isSuccess,
  };
}
