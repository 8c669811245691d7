import { SYNCED_COLUMNS } from './syncedColumns';

export const READINGS_MIGRATION = `
  CREATE TABLE readings (
    ${SYNCED_COLUMNS},
    type TEXT NOT NULL,
    animalId TEXT,
    lotId TEXT,
    paddockId TEXT,
    score INTEGER,
    status TEXT,
    lat REAL,
    lng REAL,
    accuracyM REAL,
    takenAt TEXT NOT NULL,
    date TEXT NOT NULL,
    resolvedAt TEXT,
    notes TEXT NOT NULL,
    -- What the reading is about. A trough follows its lot, while water and fences stay in a paddock.
    subjectId TEXT GENERATED ALWAYS AS (
      CASE type
        WHEN 'animal' THEN animalId
        WHEN 'trough' THEN coalesce(lotId, paddockId)
        ELSE coalesce(paddockId, lotId)
      END
    ),
    isOpenProblem INTEGER GENERATED ALWAYS AS (
      deletedAt IS NULL AND resolvedAt IS NULL AND coalesce(status <> 'ok', score = 0, false)
    )
  );
  CREATE INDEX readingsByTime ON readings (farmId, takenAt, id);
  CREATE INDEX readingsBySubject ON readings (subjectId, type, date);
  CREATE INDEX readingsByType ON readings (farmId, type, takenAt, id);
  CREATE INDEX readingsByLot ON readings (farmId, lotId, takenAt, id);
  CREATE INDEX readingsByPaddock ON readings (farmId, paddockId, takenAt, id);
  CREATE INDEX readingsWithOpenProblem ON readings (farmId, takenAt, id) WHERE isOpenProblem;
  CREATE INDEX readingsResolved ON readings (farmId, takenAt, id) WHERE resolvedAt IS NOT NULL;

  CREATE TABLE photos (
    ${SYNCED_COLUMNS},
    readingId TEXT NOT NULL,
    remoteKey TEXT
  );
  CREATE INDEX photosByReading ON photos (readingId);

  -- Local: the image files on this phone. A file in the draft state has no photos row yet.
  CREATE TABLE photoFiles (
    photoId TEXT PRIMARY KEY NOT NULL,
    farmId TEXT NOT NULL,
    uploadState TEXT NOT NULL,
    draftId TEXT,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    retryAt TEXT
  );
  CREATE INDEX photoFilesByState ON photoFiles (uploadState);

  -- Local: unsaved reading forms, which outlive the app's process.
  CREATE TABLE readingDrafts (
    readingId TEXT PRIMARY KEY NOT NULL,
    farmId TEXT NOT NULL,
    content TEXT NOT NULL
  );
`;
