import { type Classification, type Entry, entryTable } from '@aboio/domain/finance';
import { pick } from 'es-toolkit';
import type { z } from 'zod';

import type { EntryItem } from '../repositories/entryRepository';
import {
  classificationValuesSchema,
  convertToClassification,
  readClassificationValues,
} from './classificationValues';

/** The values that the forms for a new entry and for an existing one share. */
export const entryValuesSchema = entryTable.fields
  .pick({
    description: true,
    amountCents: true,
    dueDate: true,
    counterparty: true,
    accountId: true,
  })
  .extend({ classification: classificationValuesSchema });
export type EntryValues = z.output<typeof entryValuesSchema>;

export function readEntryValues(entry: EntryItem): EntryValues {
  return {
    ...pick(entry, ['description', 'amountCents', 'dueDate', 'counterparty', 'accountId']),
    classification: readClassificationValues(entry),
  };
}

export function convertToEntryFields({
  classification,
  ...values
}: EntryValues): Pick<Entry, keyof typeof values> & Classification {
  return { ...values, ...convertToClassification(classification) };
}
