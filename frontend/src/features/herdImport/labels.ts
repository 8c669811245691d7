import {
  CATEGORY_TERMS,
  type ImportCounts,
  type ImportKind,
  type ImportSettings,
} from '@aboio/domain/herdImport';
import { compact, uniq } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import { formatCategory } from '@/features/herd/labels';

import { joinDetails, t } from '@/i18n';

const MAX_LISTED_ITEM_COUNT = 8;
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 30;

export const NEW_ROW_KEYS = ['newLots', 'newPaddocks', 'newBreeds'] as const;

export const CATEGORY_OPTIONS = CATEGORY_TERMS.map((term) => ({
  value: term,
  label: term === 'bezerra' ? formatCategory('bezerro', 'F') : formatCategory(term),
}));

export function describeDefaultCategory({ columnFields }: ImportSettings): string {
  const hintKey = columnFields.includes('sex') ? 'categoryBySexHint' : 'categoryHint';
  return t(`herdImport.defaults.${hintKey}`);
}

/** `a, b e c`, ending in `e mais 12` when long. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly (string | number)[]): string {
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT).map(String);
  if (items.length > listedItems.length) {
    listedItems.push(t('herdImport.listOverflow', { count: items.length - listedItems.length }));
  }
  const last = listedItems.pop() ?? '';
  return listedItems.length === 0
    ? last
    : t('herdImport.listEnd', { start: listedItems.join(', '), last });
}

/** `383 animais` or `346 pesagens` */
export function formatImportedCount(kind: ImportKind, counts: ImportCounts): string {
  return kind === 'animals'
    ? t('herd.animalCount', { count: counts.created + counts.updated })
    : t('herdImport.weighingCount', { count: counts.weighings });
}

/** The first few distinct values of a column or row. */
export function formatSamples(values: readonly string[]): string {
  const samples = uniq(compact(values)).slice(0, SAMPLE_COUNT);
  return joinDetails(
    ...samples.map((sample) => truncate(sample, { length: MAX_SAMPLE_LENGTH, omission: '…' })),
  );
}
