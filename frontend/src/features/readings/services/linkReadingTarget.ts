import { type Coordinates, findPaddockAt } from '@aboio/domain/geography';
import { paddockTable } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { type AnimalSummary, findAnimal } from '@/features/herd/repositories/animalRepository';

import type { TargetChoice } from '../readingDraft';
import { listOccupancies, type Occupancy } from '../repositories/occupancyRepository';

interface Link {
  id: string;
  source: 'user' | 'animal' | 'gps' | 'occupancy';
}

export interface LinkedTarget {
  animal: AnimalSummary | null;
  paddock: Link | null;
  lot: Link | null;
  /** The active animals of `lot` that are in `paddock`. */
  headCount: number;
}

interface LinkSources {
  choice: TargetChoice;
  animal: AnimalSummary | null;
  occupancies: Occupancy[];
}

/** Completes the user's choice from the animal, the GPS fix, and where the lots are grazing. */
export async function linkReadingTarget(
  scope: FarmScope,
  { choice, fix }: { choice: TargetChoice; fix: Coordinates | null },
): Promise<LinkedTarget> {
  const animal = choice.animalId ? await findAnimal(scope, choice.animalId) : null;
  const occupancies = await listOccupancies(scope);
  const paddockAtFix = fix && findPaddockAt(await listRows(scope, paddockTable), fix);

  const sources = { choice, animal, occupancies };
  const paddock = linkPaddock(sources, paddockAtFix?.id);
  const lot = linkLot(sources, paddock?.id);
  const occupancy = occupancies.find(
    (row) => row.lotId === lot?.id && row.paddockId === paddock?.id,
  );
  return { animal, paddock, lot, headCount: occupancy?.headCount ?? 0 };
}

function linkPaddock(
  { choice, animal, occupancies }: LinkSources,
  paddockIdAtFix?: string,
): Link | null {
  if (choice.paddockId !== undefined) {
    return createLink(choice.paddockId, 'user');
  }
  const matches = occupancies.filter((row) => row.lotId === choice.lotId);
  return (
    createLink(animal?.paddockId, 'animal') ??
    createLink(paddockIdAtFix, 'gps') ??
    createLink(findOnlyItem(matches)?.paddockId, 'occupancy')
  );
}

function linkLot({ choice, animal, occupancies }: LinkSources, paddockId?: string): Link | null {
  if (choice.lotId !== undefined) {
    return createLink(choice.lotId, 'user');
  }
  if (animal) {
    return createLink(animal.lotId, 'animal');
  }
  const matches = occupancies.filter((row) => row.paddockId === paddockId);
  return createLink(findOnlyItem(matches)?.lotId, 'occupancy');
}

function createLink(id: string | null | undefined, source: Link['source']): Link | null {
  return id ? { id, source } : null;
}

function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
