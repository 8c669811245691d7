import { SYNCED_COLUMNS } from './syncedColumns';

export const HUSBANDRY_MIGRATION = `
  CREATE TABLE healthProducts (
    ${SYNCED_COLUMNS},
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    doseUnit TEXT NOT NULL,
    meatWithdrawalDays INTEGER NOT NULL,
    milkWithdrawalDays INTEGER NOT NULL
  );

  CREATE TABLE treatments (
    ${SYNCED_COLUMNS},
    productId TEXT NOT NULL,
    date TEXT NOT NULL,
    dose REAL,
    doseUnit TEXT NOT NULL,
    meatWithdrawalDays INTEGER NOT NULL,
    milkWithdrawalDays INTEGER NOT NULL,
    nextDoseDate TEXT,
    notes TEXT NOT NULL,
    sessionId TEXT,
    -- Last, so that reading another column never walks its overflow pages.
    animalIds TEXT NOT NULL
  );
  CREATE INDEX treatmentsByDate ON treatments (farmId, date);
  CREATE INDEX treatmentsBySession ON treatments (sessionId) WHERE sessionId IS NOT NULL;

  -- Derived: the animals of each undeleted treatment, and the date on which each one received it.
  CREATE TABLE treatmentAnimals (
    treatmentId TEXT NOT NULL,
    date TEXT NOT NULL,
    animalId TEXT NOT NULL,
    farmId TEXT NOT NULL,
    PRIMARY KEY (treatmentId, date, animalId)
  ) WITHOUT ROWID;
  CREATE INDEX treatmentAnimalsByAnimal ON treatmentAnimals (animalId);

  CREATE TABLE breedingEvents (
    ${SYNCED_COLUMNS},
    animalId TEXT NOT NULL,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    recordedAt TEXT NOT NULL,
    sire TEXT,
    isPregnant INTEGER,
    pregnancyDays INTEGER,
    notes TEXT NOT NULL
  );
  CREATE INDEX breedingEventsByAnimal ON breedingEvents (animalId, date);
  CREATE INDEX breedingEventsByDate ON breedingEvents (farmId, date, recordedAt);

  CREATE TABLE milkings (
    ${SYNCED_COLUMNS},
    animalId TEXT NOT NULL,
    date TEXT NOT NULL,
    shift TEXT NOT NULL,
    volumeLitres REAL
  );
  CREATE INDEX milkingsByAnimal ON milkings (animalId, date);
  CREATE INDEX milkingsByDate ON milkings (farmId, date);

  CREATE TABLE tankTotals (
    ${SYNCED_COLUMNS},
    date TEXT NOT NULL,
    volumeLitres REAL
  );
  CREATE INDEX tankTotalsByDate ON tankTotals (farmId, date);
`;
