import { SYNCED_COLUMNS } from './syncedColumns';

export const FINANCE_MIGRATION = `
  CREATE TABLE financialAccounts (
    ${SYNCED_COLUMNS},
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    openingBalanceCents INTEGER NOT NULL,
    isArchived INTEGER NOT NULL
  );

  CREATE TABLE costCentres (
    ${SYNCED_COLUMNS},
    name TEXT NOT NULL,
    parentId TEXT,
    tradeKind TEXT,
    isArchived INTEGER NOT NULL
  );

  CREATE TABLE trades (
    ${SYNCED_COLUMNS},
    kind TEXT NOT NULL,
    headCount INTEGER NOT NULL,
    priceUnit TEXT NOT NULL,
    unitPriceCents INTEGER NOT NULL,
    totalWeightKg REAL,
    yieldPercent REAL,
    deductionCents INTEGER NOT NULL,
    firstDueDate TEXT NOT NULL,
    installmentCount INTEGER NOT NULL,
    counterparty TEXT,
    gtaNumber TEXT
  );

  CREATE TABLE tradeMovements (
    ${SYNCED_COLUMNS},
    tradeId TEXT NOT NULL,
    movementId TEXT NOT NULL
  );
  CREATE INDEX tradeMovementsByTrade ON tradeMovements (tradeId);
  CREATE INDEX tradeMovementsByMovement ON tradeMovements (movementId);
  CREATE INDEX purchasesAndSales ON movements (farmId, date) WHERE reason IN ('purchase', 'sale');

  CREATE TABLE entries (
    ${SYNCED_COLUMNS},
    kind TEXT NOT NULL,
    description TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    dueDate TEXT NOT NULL,
    accountId TEXT,
    counterparty TEXT,
    costCentreId TEXT,
    linkType TEXT NOT NULL,
    linkId TEXT,
    activity TEXT,
    cancelledAt TEXT,
    seriesId TEXT,
    seriesKind TEXT,
    seriesNumber INTEGER NOT NULL,
    seriesLength INTEGER NOT NULL,
    tradeId TEXT,
    -- The remaining columns are derived on this phone and never synced.
    settledCents INTEGER NOT NULL DEFAULT 0,
    lastSettledAt TEXT,
    settlementAccountIds TEXT,
    searchText TEXT
  );
  CREATE INDEX entriesByDueDate ON entries (farmId, dueDate, kind, searchText);
  CREATE INDEX unsettledEntries ON entries (farmId, kind, dueDate) WHERE settledCents < amountCents;
  CREATE INDEX overpaidEntries ON entries (farmId, kind) WHERE settledCents > amountCents;
  CREATE INDEX entriesByLink ON entries (linkId, dueDate) WHERE linkId IS NOT NULL;
  CREATE INDEX entriesByActivity ON entries (farmId, activity) WHERE activity IS NOT NULL;
  CREATE INDEX entriesBySeries ON entries (seriesId) WHERE seriesId IS NOT NULL;
  CREATE INDEX entriesByTrade ON entries (tradeId) WHERE tradeId IS NOT NULL;

  CREATE TABLE cashTransactions (
    ${SYNCED_COLUMNS},
    accountId TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    date TEXT NOT NULL,
    description TEXT NOT NULL,
    costCentreId TEXT,
    linkType TEXT NOT NULL,
    linkId TEXT,
    activity TEXT,
    entryId TEXT,
    interestCents INTEGER NOT NULL,
    discountCents INTEGER NOT NULL,
    transferId TEXT
  );
  CREATE INDEX cashTransactionsByAccount ON cashTransactions (accountId, deletedAt, date, amountCents);
  CREATE INDEX cashTransactionsByDate ON cashTransactions (farmId, date, createdAt);
  CREATE INDEX ledgerCashByDate ON cashTransactions (farmId, date, costCentreId, amountCents)
    WHERE deletedAt IS NULL AND entryId IS NULL AND transferId IS NULL;
  CREATE INDEX cashTransactionsByEntry ON cashTransactions (entryId) WHERE entryId IS NOT NULL;
  CREATE INDEX cashTransactionsByLink ON cashTransactions (linkId, date) WHERE linkId IS NOT NULL;
  CREATE INDEX cashTransactionsByActivity ON cashTransactions (farmId, activity)
    WHERE activity IS NOT NULL;
  CREATE INDEX cashTransactionsByTransfer ON cashTransactions (transferId)
    WHERE transferId IS NOT NULL;

  -- The placements that change an animal's lot, or start or end its time in the herd. Most only
  -- change the paddock, and on a large farm the whole table exceeds the page cache.
  CREATE INDEX lotChangesByAnimal
    ON placements (animalId, position, startDate, status, lotId, fromLotId, movementId, reason, farmId)
    WHERE (lotId IS NOT fromLotId OR status <> 'active') OR position = 0;
  CREATE VIEW lotChanges AS
    SELECT animalId, position, startDate, status, lotId, movementId, reason
    FROM placements INDEXED BY lotChangesByAnimal
    WHERE lotId IS NOT fromLotId OR status <> 'active';

  -- Each entry with its state. An open entry is overdue when its dueDate precedes the farm's date.
  CREATE VIEW entryStates AS
    SELECT entries.*,
      MAX(amountCents - settledCents, 0) AS remainingCents,
      IIF(settledCents >= amountCents, lastSettledAt, NULL) AS paidAt,
      CASE
        WHEN settledCents >= amountCents THEN 'paid'
        WHEN lastSettledAt IS NOT NULL THEN 'open'
        WHEN cancelledAt IS NOT NULL THEN 'cancelled'
        WHEN tradeId IS NOT NULL AND NOT EXISTS (
          SELECT 1
          FROM tradeMovements CROSS JOIN movements ON movements.id = tradeMovements.movementId
          WHERE tradeMovements.tradeId = entries.tradeId
            AND tradeMovements.deletedAt IS NULL AND movements.deletedAt IS NULL
        ) THEN 'cancelled'
        ELSE 'open'
      END AS state
    FROM entries
    WHERE deletedAt IS NULL;

  -- Each income and expense once: entries by due date, and cash that is no settlement or transfer.
  CREATE VIEW ledgerItems AS
    SELECT id, farmId, 'entry' AS source, dueDate AS date, description,
      IIF(kind = 'receivable', amountCents, 0) AS incomeCents,
      IIF(kind = 'payable', amountCents, 0) AS expenseCents,
      costCentreId, linkId, activity, tradeId,
      IIF(seriesKind = 'installments', seriesId, NULL) AS firstInstallmentId
    FROM entryStates
    WHERE state <> 'cancelled'
    UNION ALL
    SELECT id, farmId, 'cash', date, description, MAX(amountCents, 0), MAX(-amountCents, 0),
      costCentreId, linkId, activity, CAST(NULL AS TEXT), NULL
    FROM cashTransactions
    WHERE deletedAt IS NULL AND entryId IS NULL AND transferId IS NULL;
`;
