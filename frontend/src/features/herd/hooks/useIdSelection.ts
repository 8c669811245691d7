import { useState } from 'react';

export interface IdSelection {
  selectedIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  addIds: (ids: readonly string[]) => void;
  clearIds: () => void;
}

export function useIdSelection(initialIds: readonly string[] = []): IdSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  return {
    selectedIds,
    toggleId: (id) =>
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        return nextIds.delete(id) ? nextIds : nextIds.add(id);
      }),
    addIds: (ids) => setSelectedIds((previousIds) => new Set([...previousIds, ...ids])),
    clearIds: () => setSelectedIds(new Set()),
  };
}
