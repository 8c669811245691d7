import { SYNCED_COLUMNS } from './syncedColumns';

export const WEIGHING_SESSIONS_MIGRATION = `
  CREATE TABLE weighingSessions (
    ${SYNCED_COLUMNS},
    date TEXT NOT NULL,
    lotId TEXT,
    isAutoSaveEnabled INTEGER NOT NULL,
    isWeightSpoken INTEGER NOT NULL,
    draftRanges TEXT NOT NULL,
    endedAt TEXT
  );
  CREATE INDEX weighingSessionsByDate ON weighingSessions (farmId, date, id);

  -- Covers the session queries, which then read no row of weighings.
  CREATE INDEX weighingsBySession
    ON weighings (sessionId, recordedAt, id, animalId, weightKg, date, createdBy, deletedAt)
    WHERE sessionId IS NOT NULL;

  -- Finds the animals that a lot held on a session's date.
  CREATE INDEX placementsByLot ON placements (lotId, endDate, startDate) WHERE status = 'active';

  -- Local: the pairs at the chute that await the user, kept in case the app is killed.
  CREATE TABLE unsavedPairs (
    sessionId TEXT PRIMARY KEY NOT NULL,
    farmId TEXT NOT NULL,
    pairs TEXT NOT NULL
  );
`;
