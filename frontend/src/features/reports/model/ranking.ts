import { t } from '@/i18n';

import type { RankingChart } from './report';
import type { ValueFormat } from './valueFormat';

const ITEM_COUNT_PER_END = 4;

interface RankingDefinition<Item> {
  title: string;
  format: ValueFormat;
  getLabel: (item: Item) => string;
  getValue: (item: Item) => number | null;
}

/** One bar for each item that has a value, from the highest to the lowest. */
export function buildRanking<Item>(
  items: readonly Item[],
  { title, format, getLabel, getValue }: RankingDefinition<Item>,
): RankingChart {
  const bars = items.flatMap((item) => {
    const value = getValue(item);
    return value === null ? [] : { label: getLabel(item), value };
  });
  return {
    kind: 'ranking',
    title,
    format,
    items: bars.sort((left, right) => right.value - left.value),
  };
}

/** One bar for each label, with the sum of its items. */
export function buildTotalsRanking<Item>(
  items: readonly Item[],
  { getLabel, getValue, ...chart }: RankingDefinition<Item>,
): RankingChart {
  const totals = new Map<string, number>();
  for (const item of items) {
    const label = getLabel(item);
    totals.set(label, (totals.get(label) ?? 0) + (getValue(item) ?? 0));
  }
  return buildRanking([...totals], {
    ...chart,
    getLabel: ([label]) => label,
    getValue: ([, total]) => total,
  });
}

/** Keeps both ends of a long ranking, with a `note` that says so. */
export function shortenRanking({ items }: RankingChart): {
  items: RankingChart['items'];
  note: string | null;
} {
  if (items.length <= 2 * ITEM_COUNT_PER_END) {
    return { items, note: null };
  }
  return {
    items: [...items.slice(0, ITEM_COUNT_PER_END), ...items.slice(-ITEM_COUNT_PER_END)],
    note: t('reports.shortenedRanking', { endCount: ITEM_COUNT_PER_END, itemCount: items.length }),
  };
}
