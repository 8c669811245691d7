import { z } from 'zod';

import { CATEGORIES, SEXES, tagSchema } from '../herd/index.ts';
import { READING_STATUSES, READING_TYPES, TROUGH_SCORES } from '../readings/index.ts';
import { createTextSchema, nameSchema, notesSchema } from '../text/index.ts';

export const MAX_VOICE_TEXT_LENGTH = 500;
export const MAX_VOICE_NAME_COUNT = 1000;
export const NEWBORN_AGES_DAYS = [0, 1, 2] as const;

/** The weight as spoken. The weighing rules check its range on saving, as for a typed one. */
const spokenWeightKgSchema = z.number().positive();

const weighActionSchema = z.object({
  action: z.literal('weigh'),
  tag: tagSchema.optional(),
  weightKg: spokenWeightKgSchema.optional(),
});
export type WeighAction = z.infer<typeof weighActionSchema>;

const registerActionSchema = z.object({
  action: z.literal('register'),
  tag: tagSchema.optional(),
  sex: z.enum(SEXES).optional(),
  category: z.enum(CATEGORIES).optional(),
  breedName: nameSchema.optional(),
  lotName: nameSchema.optional(),
  weightKg: spokenWeightKgSchema.optional(),
  /** Present only for a birth: 0 is today, and 1 is yesterday. */
  ageDays: z.literal(NEWBORN_AGES_DAYS).optional(),
  damTag: tagSchema.optional(),
});
export type RegisterAction = z.infer<typeof registerActionSchema>;

const readingActionSchema = z.object({
  action: z.literal('reading'),
  type: z.enum(READING_TYPES),
  score: z.enum(TROUGH_SCORES).optional(),
  status: z.enum(READING_STATUSES).optional(),
  tag: tagSchema.optional(),
  lotName: nameSchema.optional(),
  paddockName: nameSchema.optional(),
  notes: notesSchema.optional(),
});
export type ReadingAction = z.infer<typeof readingActionSchema>;

const moveActionSchema = z.object({
  action: z.literal('move'),
  tag: tagSchema.optional(),
  /** The lot that moves as a whole. The interpreter never returns it together with `tag`. */
  lotName: nameSchema.optional(),
  toLotName: nameSchema.optional(),
  toPaddockName: nameSchema.optional(),
});
export type MoveAction = z.infer<typeof moveActionSchema>;

export const voiceCommandSchema = z.discriminatedUnion('action', [
  weighActionSchema,
  registerActionSchema,
  readingActionSchema,
  moveActionSchema,
]);
/** An action that can await confirmation. */
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;

/** The response of `POST /voice/interpret`. */
export const voiceActionSchema = z.discriminatedUnion('action', [
  ...voiceCommandSchema.options,
  z.object({ action: z.literal('unknown') }),
]);
export type VoiceAction = z.infer<typeof voiceActionSchema>;

const nameListSchema = z.array(nameSchema).max(MAX_VOICE_NAME_COUNT);

export const interpretRequestSchema = z.object({
  text: createTextSchema(MAX_VOICE_TEXT_LENGTH).min(1, 'required'),
  lotNames: nameListSchema.optional(),
  paddockNames: nameListSchema.optional(),
  breedNames: nameListSchema.optional(),
  pendingAction: voiceCommandSchema.optional(),
});
export type InterpretRequest = z.infer<typeof interpretRequestSchema>;
