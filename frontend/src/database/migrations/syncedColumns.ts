/** The columns that every synced table starts with. Released migrations depend on this text. */
export const SYNCED_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  farmId TEXT NOT NULL,
  version INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  createdBy TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  updatedBy TEXT NOT NULL,
  deletedAt TEXT`;
