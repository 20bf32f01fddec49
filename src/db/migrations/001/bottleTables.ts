const ADD_TO_WEAR_TOTALS_SQL = `
  INSERT INTO wearTotals (bottleId, wearCount, firstWornOn, lastWornOn)
  VALUES (new.bottleId, 1, new.wornOn, new.wornOn)
  ON CONFLICT (bottleId) DO UPDATE SET
    wearCount = wearCount + 1,
    firstWornOn = min(firstWornOn, new.wornOn),
    lastWornOn = max(lastWornOn, new.wornOn);`;

const REMOVE_FROM_WEAR_TOTALS_SQL = `
  DELETE FROM wearTotals WHERE bottleId = old.bottleId AND wearCount = 1;
  UPDATE wearTotals SET
    wearCount = wearCount - 1,
    firstWornOn = (SELECT min(wornOn) FROM wears WHERE bottleId = old.bottleId),
    lastWornOn = (SELECT max(wornOn) FROM wears WHERE bottleId = old.bottleId)
  WHERE bottleId = old.bottleId;`;

export const BOTTLE_TABLES_SQL = `
CREATE TABLE bottles (
  id TEXT PRIMARY KEY NOT NULL,
  json TEXT NOT NULL
);

CREATE TABLE wears (
  id TEXT PRIMARY KEY NOT NULL,
  bottleId TEXT NOT NULL REFERENCES bottles (id) ON DELETE CASCADE,
  wornOn TEXT NOT NULL
);
CREATE INDEX wearsByBottle ON wears (bottleId, wornOn);

-- One row per bottle that has wears, future ones included, maintained by the triggers below.
CREATE TABLE wearTotals (
  bottleId TEXT PRIMARY KEY NOT NULL,
  wearCount INTEGER NOT NULL,
  firstWornOn TEXT NOT NULL,
  lastWornOn TEXT NOT NULL
) WITHOUT ROWID;
CREATE TRIGGER insertWearTotals AFTER INSERT ON wears
BEGIN ${ADD_TO_WEAR_TOTALS_SQL} END;
CREATE TRIGGER updateWearTotals AFTER UPDATE ON wears
BEGIN ${REMOVE_FROM_WEAR_TOTALS_SQL} ${ADD_TO_WEAR_TOTALS_SQL} END;
CREATE TRIGGER deleteWearTotals AFTER DELETE ON wears
BEGIN ${REMOVE_FROM_WEAR_TOTALS_SQL} END;
`;
