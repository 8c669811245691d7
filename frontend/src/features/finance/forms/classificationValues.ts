import { type Classification, LINK_TYPES } from '@aboio/domain/finance';
import { idSchema, nameSchema } from '@aboio/domain/text';
import { z } from 'zod';

import type { ClassificationLabels } from '../repositories/classificationRepository';
import type { LinkTarget } from '../repositories/ledgerRepository';

/** Each link type has a field of its own name, so switching types keeps what was chosen. */
export const classificationValuesSchema = z
  .object({
    costCentreId: idSchema.nullable(),
    linkType: z.enum(LINK_TYPES),
    lot: idSchema.nullable(),
    animal: idSchema.nullable(),
    activity: nameSchema.nullable(),
  })
  .superRefine((values, context) => {
    if (values.linkType !== 'none' && values[values.linkType] === null) {
      context.addIssue({ code: 'custom', path: [values.linkType], message: 'required' });
    }
  });
export type ClassificationValues = z.infer<typeof classificationValuesSchema>;

const EMPTY_VALUES: ClassificationValues = {
  costCentreId: null,
  linkType: 'none',
  lot: null,
  animal: null,
  activity: null,
};

export function createClassificationValues(link?: LinkTarget): ClassificationValues {
  return link
    ? { ...EMPTY_VALUES, linkType: link.linkType, [link.linkType]: link.linkId }
    : EMPTY_VALUES;
}

export function readClassificationValues({
  costCentreId,
  linkId,
  lotName,
  activity,
}: ClassificationLabels & Pick<Classification, 'costCentreId' | 'linkId'>): ClassificationValues {
  if (linkId !== null) {
    const linkType = lotName === null ? 'animal' : 'lot';
    return { ...createClassificationValues({ linkType, linkId }), costCentreId };
  }
  return { ...EMPTY_VALUES, costCentreId, activity, linkType: activity ? 'activity' : 'none' };
}

export function convertToClassification(values: ClassificationValues): Classification {
  const { costCentreId, linkType, activity } = values;
  return {
    costCentreId,
    linkType,
    linkId: linkType === 'lot' || linkType === 'animal' ? values[linkType] : null,
    activity: linkType === 'activity' ? activity : null,
  };
}
