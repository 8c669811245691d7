import { v5 as deriveId } from 'uuid';
import { z } from 'zod';

import { idSchema } from '../text/index.ts';
import { MAX_WEIGHT_KG } from '../weight/index.ts';

export const MAX_DRAFT_RANGE_COUNT = 5;

const draftRangeSchema = z.strictObject({
  /** Inclusive. The range ends just below the next one's `minKg`. */
  minKg: z
    .number('number_invalid')
    .min(0, 'number_invalid')
    .max(MAX_WEIGHT_KG, 'weight_out_of_range'),
  /** Null leaves the animal in its lot. */
  lotId: idSchema.nullable(),
});
export type DraftRange = z.infer<typeof draftRangeSchema>;

export const draftRangesSchema = z
  .array(draftRangeSchema)
  .max(MAX_DRAFT_RANGE_COUNT)
  .superRefine((ranges, context) => {
    ranges.forEach(({ minKg }, index) => {
      const lowerRange = ranges[index - 1];
      if (lowerRange && minKg <= lowerRange.minKg) {
        context.addIssue({
          code: 'custom',
          message: 'draft_range_unordered',
          path: [index, 'minKg'],
        });
      }
    });
  });

export function findDraftRange<Range extends DraftRange>(
  ranges: readonly Range[],
  weightKg: number,
): Range | null {
  return ranges.filter(({ minKg }) => weightKg >= minKg).at(-1) ?? null;
}

/** The id derives from the weighing's, so that undoing the weighing finds its movement. */
export function getDraftMovementId(weighingId: string): string {
  return deriveId('draftMovement', weighingId);
}
