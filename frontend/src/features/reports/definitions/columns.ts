import type { Category, Sex } from '@aboio/domain/herd';
import { calculateGainPerDay } from '@aboio/domain/weight';
import { memoize } from 'es-toolkit';

import { formatCategory } from '@/features/herd/labels';

import { type ColumnDefinition, type ColumnRole, defineColumn } from '../model';
import type { NameLookup } from '../repositories/nameLookup';
import { LABELS } from './labels';

export const TAG_COLUMN = defineColumn<{ tag: string }>('tag', LABELS.tag, (item) => item.tag);

/** Translating is slow beside the rest of a row, so each label is translated once. */
export const getCategoryLabel = memoize(
  ({ category, sex }: { category: Category; sex: Sex }) => formatCategory(category, sex),
  { getCacheKey: ({ category, sex }) => category + sex },
);

export const CATEGORY_COLUMN = defineColumn('title', LABELS.category, getCategoryLabel);

export function defineLotColumn(
  role: ColumnRole,
  getLotName: NameLookup,
): ColumnDefinition<{ lotId: string | null }> {
  return defineColumn(role, LABELS.lot, (item) => getLotName(item.lotId));
}

export function calculateAdg({
  gainKg,
  dayCount,
}: {
  gainKg: number | null;
  dayCount: number | null;
}): number | null {
  return calculateGainPerDay(gainKg, dayCount);
}
