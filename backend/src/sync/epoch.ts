import { ApiError } from '@aboio/domain/errors';
import { sumBy } from 'es-toolkit';

/** More than one farm can sustain, and few enough for the cursor's 15 digits until year 2286. */
const MAX_VERSIONS_PER_MS = 100;

/**
 * Returns the version from which farms count in an epoch that starts at `now`. It derives from the
 * clock, because a restored database does not know which versions were issued after its backup.
 */
export function calculateEpochStartVersion(now: Date): number {
  return now.getTime() * MAX_VERSIONS_PER_MS;
}

/** The versions that a farm's counter skipped when an epoch started. */
export interface VersionGap {
  endVersion: number;
  versionCount: number;
}

export function countIssuedVersions(lastVersion: number, gaps: readonly VersionGap[]): number {
  const passedGaps = gaps.filter(({ endVersion }) => endVersion <= lastVersion);
  return lastVersion - sumBy(passedGaps, ({ versionCount }) => versionCount);
}

export function assertCurrentEpoch(requestEpoch: string | undefined, serverEpoch: string): void {
  if (requestEpoch !== undefined && requestEpoch !== serverEpoch) {
    throw new ApiError(409, {
      code: 'epoch_changed',
      message: `epoch must be ${serverEpoch}, received ${requestEpoch}`,
    });
  }
}
