export const RESTORE_MIGRATION = `
  CREATE TABLE pulledEdits (
    rowId TEXT PRIMARY KEY NOT NULL,
    farmId TEXT NOT NULL,
    tableName TEXT NOT NULL,
    content TEXT NOT NULL
  );

  ALTER TABLE syncOperations ADD COLUMN editTimes TEXT;
  ALTER TABLE syncStates ADD COLUMN epochChangedAt TEXT;
`;
