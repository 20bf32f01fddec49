import * as v from 'valibot';

import { getCard } from '../lexicon/lexicon';
import { settingsSchema } from '../settings/settings';
import { listPantryShelves } from '../training/pantryShelf';
import { SESSION_DEFINITIONS } from '../training/sessionDefinitions';
import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type TableName,
  type UserData,
} from './backup';

export type CsvTableName = TableName | 'rounds' | 'settings';

type CsvRecord = Record<string, unknown>;

interface CsvColumn {
  header: string;
  getValue: (record: CsvRecord) => unknown;
}

export interface CsvTable {
  name: CsvTableName;
  columns: CsvColumn[];
  records: readonly CsvRecord[];
}

function listTerms(cardIds: unknown): string[] {
  return (cardIds as string[]).map((cardId) => getCard(cardId).term);
}

function indexById<Item extends { id: unknown }>(
  records: readonly Item[],
): Map<unknown, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the column of names that follows each column of ids. */
function createNameColumns(data: UserData): Record<string, CsvColumn> {
  const bottles = indexById(data.bottles);
  const entries = indexById(data.entries);
  const shelves = indexById(listPantryShelves(data.shelves));
  const sessions = indexById(SESSION_DEFINITIONS);
  return {
    bottleId: {
      header: 'bottleName',
      getValue: ({ bottleId }) => bottles.get(bottleId)?.name,
    },
    entryId: {
      header: 'entrySubject',
      getValue: ({ entryId }) => entries.get(entryId)?.subject,
    },
    sessionDefId: {
      header: 'sessionTitle',
      getValue: ({ sessionDefId }) => sessions.get(sessionDefId)?.title,
    },
    shelfId: {
      header: 'shelfName',
      getValue: ({ shelfId }) => shelves.get(shelfId)?.name,
    },
    tagIds: { header: 'tags', getValue: ({ tagIds }) => listTerms(tagIds) },
    noteIds: { header: 'notes', getValue: ({ noteIds }) => listTerms(noteIds) },
  };
}

/** Takes the columns from the record schemas, so a new field becomes a column. */
export function buildCsvTables(data: UserData): CsvTable[] {
  const nameColumns = createNameColumns(data);

  function buildColumns(fieldNames: string[]): CsvColumn[] {
    return fieldNames.flatMap((header) => {
      const column: CsvColumn = {
        header,
        getValue: (record) => record[header],
      };
      const nameColumn = nameColumns[header];
      return nameColumn ? [column, nameColumn] : [column];
    });
  }

  const roundSchema = v.unwrap(RECORD_SCHEMAS.sessionRuns.entries.rounds).item;
  return [
    ...TABLE_NAMES.map((name) => ({
      name,
      columns: buildColumns(
        Object.keys(RECORD_SCHEMAS[name].entries).filter(
          (fieldName) => fieldName !== 'rounds',
        ),
      ),
      records: data[name],
    })),
    {
      name: 'rounds',
      columns: buildColumns([
        'sessionRunId',
        'sessionDefId',
        'roundNumber',
        ...Object.keys(roundSchema.entries),
      ]),
      records: data.sessionRuns.flatMap(({ id, sessionDefId, rounds }) =>
        rounds.map((round, index) => ({
          sessionRunId: id,
          sessionDefId,
          roundNumber: index + 1,
          ...round,
        })),
      ),
    },
    {
      name: 'settings',
      columns: buildColumns(Object.keys(settingsSchema.entries)),
      records: [data.settings],
    },
  ];
}
