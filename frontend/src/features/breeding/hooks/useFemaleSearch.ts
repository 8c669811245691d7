import { normalizeText } from '@aboio/domain/text';
import { useState } from 'react';

import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';

import type { Female } from '../repositories/femaleRepository';

interface FemaleSearch<Item> {
  matches: Item[];
  /** The props of an `AnimalSearchField`. */
  searchProps: {
    value: string;
    onChangeText: (text: string) => void;
    onScan: (animal: AnimalSummary) => void;
  };
}

/** Narrows a loaded list to a typed tag, name or whole EID, or to the animal that was scanned. */
export function useFemaleSearch<Item extends Female>(females: Item[]): FemaleSearch<Item> {
  const [search, setSearch] = useState<{ text: string; scannedId?: string }>({ text: '' });
  const searchKey = normalizeText(search.text);

  function isMatch({ id, tag, eid, name }: Female): boolean {
    return search.scannedId
      ? id === search.scannedId
      : eid === searchKey.replaceAll(' ', '') ||
          normalizeText(`${tag} ${name ?? ''}`).includes(searchKey);
  }

  return {
    matches: searchKey === '' ? females : females.filter(isMatch),
    searchProps: {
      value: search.text,
      onChangeText: (text) => setSearch({ text }),
      onScan: ({ id, tag }) => setSearch({ text: tag, scannedId: id }),
    },
  };
}
