import { SYNCED_COLUMNS } from './syncedColumns';

export const SYNC_MIGRATION = `
  CREATE TABLE installation (deviceId TEXT NOT NULL);

  CREATE TABLE farms (
    farmId TEXT PRIMARY KEY NOT NULL,
    details TEXT NOT NULL
  );

  CREATE TABLE syncStates (
    farmId TEXT PRIMARY KEY NOT NULL,
    cursor TEXT,
    epoch TEXT,
    lastSyncedAt TEXT,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0,
    latestTimeMs INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE syncOperations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    farmId TEXT NOT NULL,
    operationGroupId TEXT NOT NULL,
    tableName TEXT NOT NULL,
    rowId TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    baseVersion INTEGER,
    updatedAt TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    errorCode TEXT,
    acknowledgedAt TEXT
  );
  CREATE INDEX syncOperationsByRow ON syncOperations (rowId);
  CREATE INDEX syncOperationsByAcknowledgement ON syncOperations (farmId, acknowledgedAt);

  CREATE TABLE serverCopies (
    rowId TEXT PRIMARY KEY NOT NULL,
    farmId TEXT NOT NULL,
    tableName TEXT NOT NULL,
    content TEXT NOT NULL
  );

  -- The rows that this phone held when the epoch changed, and that no pull has delivered since.
  CREATE TABLE unconfirmedRows (
    farmId TEXT NOT NULL,
    rowId TEXT NOT NULL,
    tableName TEXT NOT NULL,
    PRIMARY KEY (farmId, rowId)
  ) WITHOUT ROWID;

  -- The id is the user's, so it repeats across farms.
  CREATE TABLE authors (
    id TEXT NOT NULL,
    farmId TEXT NOT NULL,
    version INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    createdBy TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    updatedBy TEXT NOT NULL,
    deletedAt TEXT,
    name TEXT NOT NULL,
    PRIMARY KEY (farmId, id)
  );

  CREATE TABLE conflicts (
    ${SYNCED_COLUMNS},
    kind TEXT NOT NULL,
    tableName TEXT NOT NULL,
    rowId TEXT NOT NULL,
    keptValues TEXT NOT NULL,
    keptBy TEXT NOT NULL,
    discardedValues TEXT NOT NULL,
    discardedBy TEXT NOT NULL,
    isDismissed INTEGER NOT NULL DEFAULT 0
  );
`;
