import { useState } from 'react';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

interface Draft<Value> {
  /** The edited value, or the saved one until the first edit. */
  value: Value | undefined;
  hasChanges: boolean;
  setValue(value: Value): void;
  clear(): void;
}

/** Holds a screen's unsaved edit of server data, and asks before it is discarded. */
export function useDraft<Value>(savedValue: Value | undefined): Draft<Value> {
  const [editedValue, setEditedValue] = useState<Value>();
  const value = editedValue ?? savedValue;
  const hasChanges = JSON.stringify(value) !== JSON.stringify(savedValue);
  useDiscardGuard(hasChanges);
  return {
    value,
    hasChanges,
    setValue: setEditedValue,
    clear: () => setEditedValue(undefined),
  };
}
