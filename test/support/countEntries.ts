import { getRecordCounts } from '../../src/db/queries/recordCounts';

export async function countEntries(database) {
  return (await getRecordCounts(database)).entries;
}
