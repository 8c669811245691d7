/** Most of a large report's time goes to decrypting pages, so what it scans is kept narrow. */
export const REPORT_INDEXES_MIGRATION = `
  -- dailyWeights has no farmId, which would be a third of each row. Its rows go with their animal.
  CREATE TABLE narrowDailyWeights (
    animalId TEXT NOT NULL,
    date TEXT NOT NULL,
    weightKg REAL NOT NULL,
    gainKg REAL,
    dayCount INTEGER,
    PRIMARY KEY (animalId, date)
  ) WITHOUT ROWID;
  INSERT INTO narrowDailyWeights SELECT animalId, date, weightKg, gainKg, dayCount FROM dailyWeights;
  DROP TABLE dailyWeights;
  ALTER TABLE narrowDailyWeights RENAME TO dailyWeights;
  CREATE TRIGGER deleteDailyWeights AFTER DELETE ON animals BEGIN
    DELETE FROM dailyWeights WHERE animalId = old.id;
  END;

  -- Lists a farm's animals in the key order of dailyWeights and placements.
  CREATE INDEX animalsInIdOrder
    ON animals (farmId, id, category, sex, birthDate, tag, breedId, origin);

  -- The herd list also filters by origin.
  DROP INDEX animalsInTagOrder;
  CREATE INDEX animalsInTagOrder ON animals (
    farmId, status, tagSortKey, searchText, lastWeightKg, lastGainKg, lastGainDayCount,
    birthDate, eid, sex, category, breedId, paddockId, lotId, origin
  );

  DROP INDEX lotChangesByAnimal;
  CREATE INDEX lotChangesByAnimal
    ON placements (
      animalId, position, startDate, status, lotId, fromLotId, movementId, reason, farmId,
      fromPaddockId
    )
    WHERE (lotId IS NOT fromLotId OR status <> 'active') OR position = 0;
  DROP VIEW lotChanges;
  CREATE VIEW lotChanges AS
    SELECT animalId, position, startDate, status, lotId, movementId, reason, fromPaddockId
    FROM placements INDEXED BY lotChangesByAnimal
    WHERE lotId IS NOT fromLotId OR status <> 'active';
`;
