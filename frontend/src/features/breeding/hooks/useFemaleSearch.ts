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

/** Narrows a loaded list to a typed tag or name, or to the one animal that was scanned. */
export function useFemaleSearch<Item extends Female>(females: Item[]): FemaleSearch<Item> {
  const [search, setSearch] = useState<{ text: string; scannedId?: string }>({ text: '' });
  const searchKey = normalizeText(search.text);

  function isMatch({ id, tag, name }: Female): boolean {
    return search.scannedId
      ? id === search.scannedId
      : normalizeText(`${tag} ${name ?? ''}`).includes(searchKey);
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
