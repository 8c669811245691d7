import { groupBy } from 'es-toolkit';

import type { CalendarDate } from '../calendar/index.ts';
import { createLotKey, createTagKey, findLotPurposeInName } from '../herd/index.ts';
import { createId } from '../ids/index.ts';
import { createBreedFinder, createBreedKey } from './breedNames.ts';
import { HerdIndex } from './HerdIndex.ts';
import { NameCatalog } from './NameCatalog.ts';
import type { ParsedRow } from './parseSheet.ts';
import type { AcceptedRow, HerdSnapshot, ImportPlan, PlannedRow } from './plan.ts';
import { assertWeighedAfterBirth, type PlanContext, planRegisterRow } from './planRegisterRow.ts';
import { catchRowError, type RejectedRow, RowError } from './RowError.ts';
import type { ImportSettings } from './settings.ts';
import { WeightHistory } from './WeightHistory.ts';

type SourceRows = readonly (ParsedRow | RejectedRow)[];

function planHistoryRow(context: PlanContext, herd: HerdIndex, row: ParsedRow): AcceptedRow {
  const animal = herd.findAnimal(row);
  if (!animal) {
    throw new RowError('animal_unknown');
  }
  assertWeighedAfterBirth(row.weights, animal);
  const weighings = context.weightHistory.addWeights(animal.id, row.weights, animal.exitDate);
  return {
    outcome: weighings.length > 0 ? 'created' : 'unchanged',
    lineNumber: row.lineNumber,
    source: row,
    animal,
    fields: {},
    movements: [],
    weighings,
  };
}

function planHistory(context: PlanContext, herd: HerdIndex, rows: SourceRows): PlannedRow[] {
  return rows.map((row) =>
    row.outcome === 'rejected' ? row : catchRowError(row, () => planHistoryRow(context, herd, row)),
  );
}

/** Records `lineNumber` unless `key` was seen before, and returns the first line that has `key`. */
function claimKey(lineNumbersByKey: Map<string, number>, key: string, lineNumber: number): number {
  const firstLineNumber = lineNumbersByKey.get(key) ?? lineNumber;
  lineNumbersByKey.set(key, firstLineNumber);
  return firstLineNumber;
}

/** The animals of a lot and paddock get consecutive ids, so that their rows share database pages. */
function createAnimalIds(rows: SourceRows): Map<ParsedRow, string> {
  const parsedRows = rows.filter((row) => row.outcome === 'parsed');
  const rowsByDestination = groupBy(parsedRows, (row) => `${row.lotName}|${row.paddock?.name}`);
  return new Map(
    Object.values(rowsByDestination)
      .flat()
      .map((row) => [row, createId()]),
  );
}

function planRegister(context: PlanContext, herd: HerdIndex, rows: SourceRows): PlannedRow[] {
  const lineNumbersByTagKey = new Map<string, number>();
  const lineNumbersByEid = new Map<string, number>();
  const newIds = createAnimalIds(rows);

  function planRow(row: ParsedRow): AcceptedRow {
    const { lineNumber, eid } = row;
    const stored = herd.findAnimal(row);
    const tagKey = createTagKey(stored?.tag ?? row.tag);
    const tagLineNumber = claimKey(lineNumbersByTagKey, tagKey, lineNumber);
    if (tagLineNumber !== lineNumber) {
      throw new RowError('tag_duplicate', { firstLineNumber: tagLineNumber });
    }
    const eidLineNumber = eid ? claimKey(lineNumbersByEid, eid, lineNumber) : lineNumber;
    if (eidLineNumber !== lineNumber) {
      throw new RowError('eid_duplicate', { firstLineNumber: eidLineNumber });
    }
    return planRegisterRow(context, row, stored, newIds.get(row) ?? createId());
  }

  return rows.map((row) => {
    if (row.outcome === 'rejected') {
      // It keeps its tag: once corrected, it would overwrite an animal made from a later row.
      claimKey(lineNumbersByTagKey, createTagKey(row.tag), row.lineNumber);
      return row;
    }
    return catchRowError(row, () => planRow(row));
  });
}

/** Sets `damId` on `rows`. Returns those whose dam is no female of the sheet or of the herd. */
function linkDams(herd: HerdIndex, rows: readonly AcceptedRow[]): AcceptedRow[] {
  const animalsByTagKey = new Map(rows.map(({ animal }) => [createTagKey(animal.tag), animal]));
  const unlinkedRows: AcceptedRow[] = [];
  for (const row of rows) {
    const { damTag } = row.source;
    if (damTag === undefined) {
      continue;
    }
    const dam = animalsByTagKey.get(createTagKey(damTag)) ?? herd.listByTag(damTag)[0];
    if (dam?.sex !== 'F' || dam.id === row.animal.id) {
      unlinkedRows.push(row);
    } else if (dam.id !== herd.findAnimal(row.source)?.damId) {
      row.damId = dam.id;
      row.outcome = row.registration ? 'created' : 'updated';
    }
  }
  return unlinkedRows;
}

function listLineNumbers(rows: readonly AcceptedRow[]): number[] {
  return rows.map((row) => row.lineNumber);
}

/** Computes what importing `sourceRows` would change in the herd. Writes nothing. */
export function planImport(
  sourceRows: SourceRows,
  snapshot: HerdSnapshot,
  settings: ImportSettings,
  today: CalendarDate,
): ImportPlan {
  const herd = new HerdIndex(snapshot.animals);
  const context: PlanContext = {
    settings,
    today,
    breeds: new NameCatalog(snapshot.breeds, createBreedKey),
    lots: new NameCatalog(snapshot.lots, createLotKey),
    paddocks: new NameCatalog(snapshot.paddocks),
    weightHistory: new WeightHistory(snapshot.weighings, today),
    findBreedName: createBreedFinder(snapshot.breeds),
  };
  const planRows = settings.kind === 'animals' ? planRegister : planHistory;
  const rows = planRows(context, herd, sourceRows);

  const acceptedRows = rows.filter((row) => row.outcome !== 'rejected');
  const unknownDamRows = linkDams(herd, acceptedRows);
  const undatedWeightRows = acceptedRows.filter(
    ({ source, weighings }) => weighings.length > 0 && source.weights.some(({ date }) => !date),
  );
  const largeChangeRows = acceptedRows.filter(({ animal, weighings }) =>
    weighings.some((weighing) => context.weightHistory.isLargeChange(animal.id, weighing)),
  );
  const sexChangeRows = acceptedRows.filter((row) => row.outcome === 'updated' && row.fields.sex);
  const transferRows = acceptedRows.filter(({ movements }) =>
    movements.some(({ reason }) => reason === 'transfer'),
  );
  return {
    rows,
    newBreeds: context.breeds.newRows,
    newLots: context.lots.newRows.map((lot) => ({
      ...lot,
      purpose: findLotPurposeInName(lot.name) ?? settings.defaultLotPurpose ?? 'outro',
    })),
    newPaddocks: context.paddocks.newRows,
    warnings: {
      sexChange: listLineNumbers(sexChangeRows),
      transfer: listLineNumbers(transferRows),
      undatedWeight: listLineNumbers(undatedWeightRows),
      largeWeightChange: listLineNumbers(largeChangeRows),
      unknownDam: listLineNumbers(unknownDamRows),
    },
  };
}
