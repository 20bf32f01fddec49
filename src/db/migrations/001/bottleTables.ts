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
CREATE INDEX wearsByDate ON wears (wornOn);
`;
