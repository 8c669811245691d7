import { z } from 'zod';

import { createTextSchema, idSchema, nameSchema } from '../text/index.ts';

const MAX_DESCRIPTION_LENGTH = 120;

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, 'required');

export const LINK_TYPES = ['none', 'lot', 'animal', 'activity'] as const;
export type LinkType = (typeof LINK_TYPES)[number];

/** What an entry or a cash transaction is attributed to. */
export const classificationSchema = z.object({
  costCentreId: idSchema.nullable().default(null),
  linkType: z.enum(LINK_TYPES).default('none'),
  linkId: idSchema.nullable().default(null),
  activity: nameSchema.nullable().default(null),
});
export type Classification = z.infer<typeof classificationSchema>;

export const CLASSIFICATION_REFERENCES = {
  costCentreId: ['costCentres'],
  linkId: ['animals', 'lots'],
};
