import { RuleError } from '@aboio/domain/errors';
import {
  isValidOutcome,
  READING_STATUSES_BY_TYPE,
  type ReadingOutcome,
  TROUGH_SCORES,
} from '@aboio/domain/readings';
import type { ReadingAction } from '@aboio/domain/voice';
import { delay } from 'es-toolkit';

import { listNamedRows, type NamedTableName } from '@/features/herd/repositories/nameRepository';
import { getFreshFix } from '@/features/paddocks/services/location';
import type { ReadingFix } from '@/features/readings/readingDraft';
import { deleteReading } from '@/features/readings/services/deleteReading';
import { linkReadingTarget } from '@/features/readings/services/linkReadingTarget';
import { recordReading } from '@/features/readings/services/recordReading';
import { joinDetails, t } from '@/i18n';

import { formatSpokenOutcome, joinSpokenParts } from '../labels';
import type { CommandPlan, PlanContext } from './commandPlan';
import { resolveAnimal, resolveName } from './resolveReferences';

/** How long a reading whose target is already known waits for its coordinates. */
const OPTIONAL_FIX_TIMEOUT_MS = 1000;

function getRequiredOutcome({ type, score, status }: ReadingAction): ReadingOutcome {
  const outcome = { type, score: score ?? null, status: status ?? null };
  if (isValidOutcome(outcome)) {
    return outcome;
  }
  const labels =
    type === 'trough'
      ? Object.values(TROUGH_SCORES).map((value) => t(`readings.scores.${value}`))
      : READING_STATUSES_BY_TYPE[type].map((value) => t(`readings.statuses.${value}`));
  throw new RuleError('voice_outcome_required', {
    outcomes: joinSpokenParts(...labels).toLowerCase(),
  });
}

async function findFix({ services }: PlanContext): Promise<ReadingFix | null> {
  const result = await getFreshFix(services.locationProvider);
  return result.status === 'located' ? result.fix : null;
}

function waitForOptionalFix(pendingFix: Promise<ReadingFix | null>): Promise<ReadingFix | null> {
  return Promise.race([pendingFix, delay(OPTIONAL_FIX_TIMEOUT_MS).then(() => null)]);
}

async function findName(
  context: PlanContext,
  tableName: NamedTableName,
  rowId: string | null,
): Promise<string | undefined> {
  return (await listNamedRows(context, tableName)).find(({ id }) => id === rowId)?.name;
}

export async function planReading(
  context: PlanContext,
  command: ReadingAction,
): Promise<CommandPlan> {
  const { type, tag, notes } = command;
  const outcome = getRequiredOutcome(command);
  const animal = type === 'animal' || tag ? await resolveAnimal(context, tag) : undefined;
  const choice = {
    animalId: animal?.id,
    lotId: (await resolveName(context, 'lots', command.lotName))?.id,
    paddockId: (await resolveName(context, 'paddocks', command.paddockName))?.id,
  };
  const pendingFix = findFix(context);
  const isTargetSpoken = Object.values(choice).some(Boolean);
  const fix = await (isTargetSpoken ? waitForOptionalFix(pendingFix) : pendingFix);
  const { lot, paddock } = await linkReadingTarget(context, { choice, fix });
  if (!animal && !lot && !paddock) {
    throw new RuleError('voice_target_required');
  }
  // Explicit ids, so that a later fix cannot change the target that was read back.
  const target = { animalId: animal?.id, lotId: lot?.id ?? null, paddockId: paddock?.id ?? null };
  const lotName = await findName(context, 'lots', target.lotId);
  const paddockName = await findName(context, 'paddocks', target.paddockId);
  const subject = animal ? t('voice.tag', { tag: animal.tag }) : lotName;

  return {
    values: joinSpokenParts(formatSpokenOutcome(command), subject, paddockName, notes),
    detail: joinDetails(lotName, paddockName, notes, !fix && t('readings.noGps')),
    animal,
    warnings: [],
    async save() {
      const latestFix = await waitForOptionalFix(pendingFix);
      const readingId = await recordReading(context, { ...outcome, target, notes, fix: latestFix });
      return () => deleteReading(context, { readingId });
    },
  };
}
