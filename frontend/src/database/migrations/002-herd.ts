import { SYNCED_COLUMNS } from './syncedColumns';

/** No table has a foreign key, because a pull may deliver a child before its parent. */
export const HERD_MIGRATION = `
  CREATE TABLE breeds (
    ${SYNCED_COLUMNS},
    name TEXT NOT NULL,
    gestationDays INTEGER NOT NULL
  );

  CREATE TABLE lots (
    ${SYNCED_COLUMNS},
    name TEXT NOT NULL,
    purpose TEXT NOT NULL,
    active INTEGER NOT NULL
  );

  CREATE TABLE paddocks (
    ${SYNCED_COLUMNS},
    name TEXT NOT NULL,
    areaHa REAL,
    capacityHead INTEGER,
    polygon TEXT
  );

  -- Local: the points of an unfinished walk along a paddock's fence.
  CREATE TABLE fenceDrafts (
    paddockId TEXT PRIMARY KEY NOT NULL,
    farmId TEXT NOT NULL,
    vertices TEXT NOT NULL
  );

  -- Local: two random letters, so that offline phones create different provisional tags.
  CREATE TABLE provisionalTagSeries (series TEXT NOT NULL);
  INSERT INTO provisionalTagSeries
    SELECT substr(letters, 1 + abs(random() % length(letters)), 1)
      || substr(letters, 1 + abs(random() % length(letters)), 1)
    FROM (SELECT 'BCDFGHJKLNPQRSTVXYZ' AS letters);

  CREATE TABLE animals (
    ${SYNCED_COLUMNS},
    tag TEXT NOT NULL,
    eid TEXT,
    name TEXT,
    sex TEXT NOT NULL,
    category TEXT NOT NULL,
    birthDate TEXT,
    isBirthDateEstimated INTEGER NOT NULL,
    breedId TEXT,
    origin TEXT,
    damId TEXT,
    sisbov TEXT,
    notes TEXT NOT NULL,
    mergedIntoId TEXT,
    -- The remaining columns are derived on this phone and never synced.
    survivorId TEXT,
    tagKey TEXT,
    tagSortKey TEXT,
    searchText TEXT,
    status TEXT NOT NULL DEFAULT 'active',
    lotId TEXT,
    paddockId TEXT,
    entryDate TEXT,
    exitDate TEXT,
    firstWeightKg REAL,
    firstWeighedAt TEXT,
    lastWeightKg REAL,
    lastWeighedAt TEXT,
    lastGainKg REAL,
    lastGainDayCount INTEGER
  );
  CREATE INDEX animalsByTag ON animals (tagKey);
  CREATE INDEX animalsByEid ON animals (eid) WHERE eid IS NOT NULL;
  CREATE INDEX animalsBySurvivor ON animals (survivorId);
  CREATE INDEX animalsByMergeTarget ON animals (mergedIntoId) WHERE mergedIntoId IS NOT NULL;
  CREATE INDEX animalsByDam ON animals (damId) WHERE damId IS NOT NULL;
  -- Holds every column that the herd list filters, sorts or totals by, so a scan loads no row.
  CREATE INDEX animalsInTagOrder ON animals (
    farmId, status, tagSortKey, searchText, lastWeightKg, lastGainKg, lastGainDayCount,
    birthDate, eid, sex, category, breedId, paddockId, lotId
  );
  CREATE INDEX animalsByLot
    ON animals (farmId, status, lotId, paddockId, lastWeightKg, lastGainKg, lastGainDayCount);

  CREATE TABLE movements (
    ${SYNCED_COLUMNS},
    reason TEXT NOT NULL,
    date TEXT NOT NULL,
    recordedAt TEXT NOT NULL,
    toLotId TEXT,
    toPaddockId TEXT,
    deathCause TEXT,
    notes TEXT NOT NULL,
    -- Last, so that reading another column never walks its overflow pages.
    animalIds TEXT NOT NULL
  );
  CREATE INDEX movementsByDate ON movements (farmId, date, recordedAt);
  CREATE INDEX movementsInHistory ON movements (farmId, date, recordedAt, id)
    WHERE reason <> 'registration' AND deletedAt IS NULL;

  CREATE TABLE weighings (
    ${SYNCED_COLUMNS},
    animalId TEXT NOT NULL,
    weightKg REAL NOT NULL,
    date TEXT NOT NULL,
    recordedAt TEXT NOT NULL,
    source TEXT NOT NULL,
    sessionId TEXT
  );
  CREATE INDEX weighingsByAnimal ON weighings (animalId, date);

  -- Derived: movements.animalIds, searchable by animal.
  CREATE TABLE movementAnimals (
    animalId TEXT NOT NULL,
    movementId TEXT NOT NULL,
    farmId TEXT NOT NULL,
    PRIMARY KEY (animalId, movementId)
  ) WITHOUT ROWID;

  -- Derived: where each animal was from startDate until the day before endDate.
  CREATE TABLE placements (
    animalId TEXT NOT NULL,
    position INTEGER NOT NULL,
    farmId TEXT NOT NULL,
    movementId TEXT NOT NULL,
    reason TEXT NOT NULL,
    status TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT,
    lotId TEXT,
    paddockId TEXT,
    fromLotId TEXT,
    fromPaddockId TEXT,
    PRIMARY KEY (animalId, position)
  ) WITHOUT ROWID;
  CREATE INDEX placementsByMovement ON placements (movementId, fromLotId);
  CREATE INDEX placementsByPaddock ON placements (paddockId, endDate, startDate)
    WHERE status = 'active';

  -- Derived: each animal's last weighing of each date, and the interval that ends on that date.
  CREATE TABLE dailyWeights (
    animalId TEXT NOT NULL,
    date TEXT NOT NULL,
    farmId TEXT NOT NULL,
    weightKg REAL NOT NULL,
    gainKg REAL,
    dayCount INTEGER,
    PRIMARY KEY (animalId, date)
  ) WITHOUT ROWID;
`;
