import { normalizeText } from '@aboio/domain/text';
import { useDeferredValue, useState } from 'react';

import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';

import type { MilkingCow } from '../services/listMilkingCows';

interface CowSearch {
  matches: MilkingCow[];
  /** The props of an `AnimalSearchField`. */
  searchProps: {
    value: string;
    onChangeText: (text: string) => void;
    onScan: (animal: AnimalSummary) => void;
  };
}

/** Narrows a loaded list to a typed tag, name or whole EID, or to the animal that was scanned. */
export function useCowSearch(cows: MilkingCow[]): CowSearch {
  const [search, setSearch] = useState<{ text: string; scannedId?: string }>({ text: '' });
  const { text, scannedId } = useDeferredValue(search);
  const searchKey = normalizeText(text);

  function isMatch({ id, tag, eid, name }: MilkingCow): boolean {
    return scannedId
      ? id === scannedId
      : eid === searchKey.replaceAll(' ', '') ||
          normalizeText(`${tag} ${name ?? ''}`).includes(searchKey);
  }

  return {
    matches: searchKey === '' ? cows : cows.filter(isMatch),
    searchProps: {
      value: search.text,
      onChangeText: (typedText) => setSearch({ text: typedText }),
      onScan: ({ id, tag }) => setSearch({ text: tag, scannedId: id }),
    },
  };
}
