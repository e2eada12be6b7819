import { useState } from 'react';

interface ListEditor<Item> {
  startAdding(): void;
  startEditing(index: number): void;
  /** Defined while an item is being added or edited. `item` is undefined for a new one. */
  editor?: {
    item: Item | undefined;
    save(item: Item): void;
    remove(): void;
    close(): void;
  };
}

/** Adds, edits and removes the items of an unsaved list, one at a time. */
export function useListEditor<Item>(
  items: Item[],
  onChange: (items: Item[]) => void,
): ListEditor<Item> {
  const [editedIndex, setEditedIndex] = useState<number>();
  const actions = {
    startAdding: () => setEditedIndex(items.length),
    startEditing: setEditedIndex,
  };
  if (editedIndex === undefined) return actions;

  const close = (): void => setEditedIndex(undefined);
  const replaceItem = (replacements: Item[]): void => {
    onChange([
      ...items.slice(0, editedIndex),
      ...replacements,
      ...items.slice(editedIndex + 1),
    ]);
    close();
  };
  return {
    ...actions,
    editor: {
      item: items[editedIndex],
      save: (item) => replaceItem([item]),
      remove: () => replaceItem([]),
      close,
    },
  };
}
