const INSERT_ENTRY_TAGS_SQL = `
  INSERT INTO entryTags (cardId, occurredAt, entryId)
  SELECT value, new.occurredAt, new.id FROM json_each(new.tagIds);`;

const DELETE_ENTRY_TAGS_SQL = `
  DELETE FROM entryTags
  WHERE cardId IN (SELECT value FROM json_each(old.tagIds))
    AND occurredAt = old.occurredAt AND entryId = old.id;`;

export const DIARY_TABLES_SQL = `
CREATE TABLE entries (
  id TEXT PRIMARY KEY NOT NULL,
  subject TEXT NOT NULL,
  anchor TEXT NOT NULL,
  emotion TEXT,
  intensity INTEGER,
  place TEXT NOT NULL,
  people TEXT NOT NULL, -- JSON array
  bottleId TEXT REFERENCES bottles (id) ON DELETE SET NULL,
  tagIds TEXT NOT NULL, -- JSON array
  isResurfacingEnabled INTEGER NOT NULL,
  occurredAt TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  -- Derived from the columns above on every write.
  entryDate TEXT NOT NULL,
  monthDay TEXT NOT NULL,
  weekNumber INTEGER NOT NULL,
  searchText TEXT NOT NULL
);
CREATE INDEX entriesByDate ON entries (entryDate, occurredAt);
CREATE INDEX entriesByMonthDay ON entries (monthDay, entryDate, isResurfacingEnabled);
CREATE INDEX entriesByWeek ON entries (weekNumber, emotion, entryDate, isResurfacingEnabled);
CREATE INDEX entriesByBottle ON entries (bottleId, entryDate, occurredAt) WHERE bottleId IS NOT NULL;

-- An inverted index of entries.tagIds, maintained by the triggers below.
CREATE TABLE entryTags (
  cardId TEXT NOT NULL,
  occurredAt TEXT NOT NULL,
  entryId TEXT NOT NULL,
  PRIMARY KEY (cardId, occurredAt, entryId)
) WITHOUT ROWID;
CREATE TRIGGER insertEntryTags AFTER INSERT ON entries
BEGIN ${INSERT_ENTRY_TAGS_SQL} END;
CREATE TRIGGER updateEntryTags AFTER UPDATE OF tagIds, occurredAt ON entries
BEGIN ${DELETE_ENTRY_TAGS_SQL} ${INSERT_ENTRY_TAGS_SQL} END;
CREATE TRIGGER deleteEntryTags AFTER DELETE ON entries
BEGIN ${DELETE_ENTRY_TAGS_SQL} END;

CREATE TABLE entryComments (
  id TEXT PRIMARY KEY NOT NULL,
  entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX entryCommentsByEntry ON entryComments (entryId, createdAt);

-- Records that exist at most once: the settings and the entry draft.
CREATE TABLE singletons (
  id TEXT PRIMARY KEY NOT NULL,
  json TEXT NOT NULL
);
`;
