import { useMutation } from '@tanstack/react-query';
import { createSuccessOptions } from '@/features/catalog/editor-feedback';
import { usePanel } from '@/features/panel/panel-context';
import type { UpdateBusinessData } from '@/services/api/generated';
import { updateBusinessMutation } from '@/services/api/generated/@tanstack/react-query.gen';

export type BusinessChanges = UpdateBusinessData['body'];

export function useBusinessUpdate(onSaved: () => void): {
  saveChanges(changes: BusinessChanges): void;
  isSaving: boolean;
} {
  const { path } = usePanel();
  const { mutate, isPending } = useMutation({
    ...updateBusinessMutation(),
    ...createSuccessOptions('common.saved', onSaved),
  });
  return { saveChanges: (body) => mutate({ path, body }), isSaving: isPending };
}
