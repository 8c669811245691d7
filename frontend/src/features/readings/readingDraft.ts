import { instantSchema } from '@aboio/domain/calendar';
import { isValidOutcome, readingTable } from '@aboio/domain/readings';
import { idSchema } from '@aboio/domain/text';
import { z } from 'zod';

const { type, score, status, notes } = readingTable.fields.shape;

/** What the user picked. An absent id is linked automatically, and null means none. */
const targetChoiceSchema = z.object({
  animalId: idSchema.nullish(),
  lotId: idSchema.nullish(),
  paddockId: idSchema.nullish(),
});
export type TargetChoice = z.infer<typeof targetChoiceSchema>;

const valuesSchema = z.object({
  type,
  score: score.unwrap(),
  status: status.unwrap(),
  notes: z.string(),
  target: targetChoiceSchema,
  photoIds: z.array(idSchema),
});
export type ReadingValues = z.infer<typeof valuesSchema>;

export const readingFormSchema = valuesSchema
  .extend({ notes: notes.unwrap() })
  .superRefine((values, context) => {
    if (!isValidOutcome(values)) {
      const path = [values.type === 'trough' ? 'score' : 'status'];
      context.addIssue({ code: 'custom', message: 'reading_outcome_required', path });
    }
  });

const fixSchema = z.object({ latitude: z.number(), longitude: z.number(), accuracyM: z.number() });
export type ReadingFix = z.infer<typeof fixSchema>;

export const readingDraftSchema = z.object({
  readingId: idSchema,
  isNew: z.boolean(),
  takenAt: instantSchema,
  fix: fixSchema.nullable(),
  /** An edit saves only the values that differ from these. */
  initialValues: valuesSchema,
  values: valuesSchema,
  /** The farm's pulled version when `initialValues` were read. */
  seenVersion: z.int().optional(),
  isAwaitingCamera: z.boolean(),
});
export type ReadingDraft = z.infer<typeof readingDraftSchema>;
