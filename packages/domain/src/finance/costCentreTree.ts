import { groupBy, sumBy } from 'es-toolkit';

import { compareNaturally } from '../text/index.ts';

interface TreeItem {
  id: string;
  name: string;
  parentId: string | null;
}

export type TreeNode<Item> = Item & {
  depth: number;
  /** The node's own id, followed by those of its descendants. */
  subtreeIds: string[];
};

export interface FlowTotals {
  incomeCents: number;
  expenseCents: number;
}

/** Two offline edits can make a cycle. Every phone cuts it at the member with the least id. */
function isRoot(item: TreeItem, parentIds: Map<string, string | null>): boolean {
  if (item.parentId === null || !parentIds.has(item.parentId)) {
    return true;
  }
  const ancestorIds = new Set<string>();
  let ancestorId: string | null = item.parentId;
  while (ancestorId !== null && !ancestorIds.has(ancestorId)) {
    ancestorIds.add(ancestorId);
    ancestorId = parentIds.get(ancestorId) ?? null;
  }
  return ancestorIds.has(item.id) && [...ancestorIds].every((id) => id >= item.id);
}

/** Returns every centre once, each parent before its children and siblings by name. */
export function flattenCostCentreTree<Item extends TreeItem>(
  centres: readonly Item[],
): TreeNode<Item>[] {
  const parentIds = new Map(centres.map(({ id, parentId }) => [id, parentId]));
  const sortedCentres = [...centres].sort((left, right) => compareNaturally(left.name, right.name));
  const roots = sortedCentres.filter((centre) => isRoot(centre, parentIds));
  const childrenByParent = groupBy(
    sortedCentres.filter((centre) => !roots.includes(centre)),
    (centre) => String(centre.parentId),
  );

  function flattenSubtree(centre: Item, depth: number): TreeNode<Item>[] {
    const children = childrenByParent[centre.id] ?? [];
    const descendants = children.flatMap((child) => flattenSubtree(child, depth + 1));
    const subtreeIds = [centre.id, ...descendants.map(({ id }) => id)];
    return [{ ...centre, depth, subtreeIds }, ...descendants];
  }
  return roots.flatMap((root) => flattenSubtree(root, 0));
}

export function sumFlowTotals(totals: readonly FlowTotals[]): FlowTotals {
  return {
    incomeCents: sumBy(totals, ({ incomeCents }) => incomeCents),
    expenseCents: sumBy(totals, ({ expenseCents }) => expenseCents),
  };
}
