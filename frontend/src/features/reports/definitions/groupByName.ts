import { normalizeText } from '@aboio/domain/text';

interface NamedGroup<Item> {
  /** The spelling of the group's first item. */
  name: string;
  items: Item[];
}

/** Groups by a name that users type freely, ignoring case, accents and extra spaces. */
export function groupByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): NamedGroup<Item>[] {
  const groups = new Map<string, NamedGroup<Item>>();
  for (const item of items) {
    const name = getName(item);
    const key = normalizeText(name);
    const group = groups.get(key) ?? { name, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
