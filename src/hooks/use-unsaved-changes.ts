import { useEffect, useState } from 'react';
import { confirmDiscard } from '@/components/confirmation-store';

/** One callback for each mounted form that has unsaved changes. */
const discardCallbacks = new Set<() => void>();

/**
 * Reports a form's changes to `navigateAfterDiscard`. Returns
 * `hasUnsavedChanges`, or false once the user has agreed there to discard them.
 */
export function useUnsavedChanges(hasUnsavedChanges: boolean): boolean {
  const [isDiscarded, setIsDiscarded] = useState(false);
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const discardChanges = (): void => setIsDiscarded(true);
    discardCallbacks.add(discardChanges);
    return () => void discardCallbacks.delete(discardChanges);
  }, [hasUnsavedChanges]);
  return hasUnsavedChanges && !isDiscarded;
}

/** Calls `navigate`, which must unmount every open form, unless the user keeps unsaved changes. */
export async function navigateAfterDiscard(
  navigate: () => void,
): Promise<void> {
  if (discardCallbacks.size > 0 && !(await confirmDiscard())) return;
  for (const discardChanges of discardCallbacks) discardChanges();
  navigate();
}
