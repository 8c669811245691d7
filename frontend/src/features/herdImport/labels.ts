import { LOT_PURPOSES, type LotPurpose } from '@aboio/domain/herd';
import {
  CATEGORY_TERMS,
  type ImportCounts,
  type ImportKind,
  type ImportPlan,
  type ImportSettings,
  type NamedRow,
} from '@aboio/domain/herdImport';
import { compareNaturally } from '@aboio/domain/text';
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

export function describeCategoryAlias({ columnFields }: ImportSettings): string {
  return t(`herdImport.categoryAlias.${columnFields.includes('sex') ? 'bySexHint' : 'hint'}`);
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

function summarizeRows(rows: readonly NamedRow[]): { count: number; names: string } {
  const names = rows.map(({ name }) => name).sort(compareNaturally);
  return { count: rows.length, names: formatList(names) };
}

function describeNewLots({ newLots }: ImportPlan, purpose: LotPurpose): string | null {
  const summary = summarizeRows(newLots.filter((lot) => lot.purpose === purpose));
  if (summary.count === 0) {
    return null;
  }
  return purpose === 'outro'
    ? t('herdImport.newRows.lots', summary)
    : t('herdImport.newRows.lotsOfPurpose', {
        ...summary,
        purpose: t(`herd.lotPurposes.${purpose}`).toLowerCase(),
      });
}

/** Returns lines such as `2 lotes de engorda: Retiro e Sede` and `1 raça: Bonsmara`. */
export function describeNewRows(plan: ImportPlan): string[] {
  const { newPaddocks, newBreeds } = plan;
  return compact([
    ...LOT_PURPOSES.map((purpose) => describeNewLots(plan, purpose)),
    newPaddocks.length > 0 && t('herdImport.newRows.paddocks', summarizeRows(newPaddocks)),
    newBreeds.length > 0 && t('herdImport.newRows.breeds', summarizeRows(newBreeds)),
  ]);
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
