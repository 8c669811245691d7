import { type Coordinates, findPaddockAt } from '@aboio/domain/geography';
import { paddockTable } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { type AnimalSummary, findAnimal } from '@/features/herd/repositories/animalRepository';
import { findOnlyOccupancy } from '@/features/herd/repositories/occupancyRepository';

import type { TargetChoice } from '../readingDraft';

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

interface LinkRequest {
  choice: TargetChoice;
  fix: Coordinates | null;
}

interface LinkSources extends LinkRequest {
  animal: AnimalSummary | null;
}

/** Completes the user's choice from the animal, the GPS fix, and where the lots are grazing. */
export async function linkReadingTarget(
  scope: FarmScope,
  { choice, fix }: LinkRequest,
): Promise<LinkedTarget> {
  const animal = choice.animalId ? await findAnimal(scope, choice.animalId) : null;
  const sources = { choice, fix, animal };
  const paddock = await linkPaddock(scope, sources);
  const lot = await linkLot(scope, sources, paddock);
  const occupancy =
    lot && paddock && (await findOnlyOccupancy(scope, { lotId: lot.id, paddockId: paddock.id }));
  return { animal, paddock, lot, headCount: occupancy?.headCount ?? 0 };
}

async function linkPaddock(
  scope: FarmScope,
  { choice, fix, animal }: LinkSources,
): Promise<Link | null> {
  if (choice.paddockId !== undefined) {
    return createLink(choice.paddockId, 'user');
  }
  if (animal?.paddockId) {
    return createLink(animal.paddockId, 'animal');
  }
  const occupancy = choice.lotId && (await findOnlyOccupancy(scope, { lotId: choice.lotId }));
  if (occupancy) {
    return createLink(occupancy.paddockId, 'occupancy');
  }
  const paddockAtFix = fix && findPaddockAt(await listRows(scope, paddockTable), fix);
  return createLink(paddockAtFix?.id, 'gps');
}

async function linkLot(
  scope: FarmScope,
  { choice, animal }: LinkSources,
  paddock: Link | null,
): Promise<Link | null> {
  if (choice.lotId !== undefined) {
    return createLink(choice.lotId, 'user');
  }
  if (animal) {
    return createLink(animal.lotId, 'animal');
  }
  const occupancy = paddock && (await findOnlyOccupancy(scope, { paddockId: paddock.id }));
  return createLink(occupancy?.lotId, 'occupancy');
}

function createLink(id: string | null | undefined, source: Link['source']): Link | null {
  return id ? { id, source } : null;
}
