import { v5 as createNameBasedId } from 'uuid';

/** Each purpose has its own sequence of ids under a parent row. */
type IdPurpose = 'settlement' | 'trade' | 'tradeMovement' | 'installment';

/** Two phones derive the same id, and the server skips the second group that creates it. */
export function deriveId(purpose: IdPurpose, parentId: string, index: number): string {
  return createNameBasedId(`${purpose}:${index}`, parentId);
}

/**
 * Derives an id from the count of `existingIds`, which includes deleted rows because their ids
 * cannot be reused. Skips an id that exists, which happens after an earlier row is discarded.
 */
export function deriveNextId(
  purpose: IdPurpose,
  parentId: string,
  existingIds: readonly string[],
): string {
  let index = existingIds.length;
  while (existingIds.includes(deriveId(purpose, parentId, index))) {
    index += 1;
  }
  return deriveId(purpose, parentId, index);
}
