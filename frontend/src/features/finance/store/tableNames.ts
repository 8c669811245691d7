/** The tables that the `entryStates` view reads. */
export const ENTRY_STATE_TABLES = ['entries', 'tradeMovements', 'movements'];

/** The tables that the `ledgerItems` view reads. */
export const LEDGER_TABLES = [...ENTRY_STATE_TABLES, 'cashTransactions'];

/** The tables that hold the names shown beside an entry or a transaction. */
export const LABEL_TABLES = ['financialAccounts', 'costCentres', 'lots', 'animals'];
