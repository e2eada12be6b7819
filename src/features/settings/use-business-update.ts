import { useMutation } from '@tanstack/react-query';
import { usePanel } from '@/features/panel/panel-context';
import { createSuccessOptions } from '@/features/panel/success-options';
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
