import type { Instant } from '@aboio/domain/calendar';
import {
  type HerdSnapshot,
  type ImportPlan,
  type ImportSettings,
  parseSheet,
  planImport,
  type Sheet,
} from '@aboio/domain/herdImport';
import { compact, delay, groupBy } from 'es-toolkit';

import type { Change } from '@/database/changes';
import { runWithoutCheckpoint } from '@/database/connectionPragmas';
import type { FarmContext, FarmScope } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';
import { getNextRecordedAt } from '@/database/recordedAt';
import { writeChangeGroups } from '@/database/saveChanges';
import { getLatestMovementTime } from '@/features/herd/repositories/movementRepository';

import { loadHerdSnapshot } from '../repositories/herdSnapshotRepository';
import { buildImportGroups } from './buildImportGroups';

const CHANGES_PER_BATCH = 1500;

export interface ImportSource {
  sheet: Sheet;
  settings: ImportSettings;
}

interface ImportRequest extends ImportSource {
  /** Receives the fraction written, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

async function compareWithHerd(
  scope: FarmScope,
  { sheet, settings }: ImportSource,
): Promise<{ plan: ImportPlan; snapshot: HerdSnapshot }> {
  const today = await getFarmToday(scope);
  const rows = parseSheet(sheet, settings, today);
  const parsedRows = rows.filter((row) => row.outcome === 'parsed');
  const snapshot = await loadHerdSnapshot(scope, {
    tags: compact(parsedRows.flatMap((row) => [row.tag, row.damTag])),
    eids: compact(parsedRows.map((row) => row.eid)),
  });
  return { plan: planImport(rows, snapshot, settings, today), snapshot };
}

/** Returns a time after today's movements and after every weighing of the imported animals. */
async function getImportTime(scope: FarmScope, { weighings }: HerdSnapshot): Promise<Instant> {
  const latestTime = weighings.reduce(
    (latest, { recordedAt }) => (latest === null || recordedAt > latest ? recordedAt : latest),
    await getLatestMovementTime(scope, await getFarmToday(scope)),
  );
  return getNextRecordedAt(scope.clock, latestTime);
}

function splitIntoBatches(groups: Change[][]): Change[][][] {
  let changeCount = 0;
  const groupsByBatchIndex = groupBy(groups, (changes) => {
    changeCount += changes.length;
    return Math.floor(changeCount / CHANGES_PER_BATCH);
  });
  return Object.values(groupsByBatchIndex);
}

export async function previewImport(scope: FarmScope, source: ImportSource): Promise<ImportPlan> {
  return (await compareWithHerd(scope, source)).plan;
}

async function writeSheet(
  scope: FarmTransaction,
  { onProgress, ...source }: ImportRequest,
): Promise<ImportPlan> {
  const { plan, snapshot } = await compareWithHerd(scope, source);
  const groups = buildImportGroups(plan, await getImportTime(scope, snapshot));
  const batches = splitIntoBatches(groups);
  for (const [batchIndex, batch] of batches.entries()) {
    await writeChangeGroups(scope, batch);
    onProgress?.((batchIndex + 1) / batches.length);
    // Yields to the event loop, so that the progress is rendered.
    await delay(0);
  }
  return plan;
}

/**
 * Writes the valid rows in one transaction, so a failure or a killed app leaves nothing. The plan
 * is made again inside it, because a sync may have changed the herd since the preview.
 */
export function importSheet(context: FarmContext, request: ImportRequest): Promise<ImportPlan> {
  return runWithoutCheckpoint(context.database, () =>
    transactFarm(context, (scope) => writeSheet(scope, request)),
  );
}
