import { unparse } from 'papaparse';

import type { CsvTable } from './csvTables';
import { mapBatches, type AdvanceProgress } from './progress';

const BYTE_ORDER_MARK = '\uFEFF';
const LIST_SEPARATOR = '; ';

/** papaparse's default pattern does not match a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

function toCell(value: unknown): unknown {
  if (Array.isArray(value) && value.every((item) => typeof item === 'string')) {
    return value.join(LIST_SEPARATOR);
  }
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : value;
}

function serializeRows(rows: unknown[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns table as chunks of RFC 4180 text, starting with a byte-order mark. */
export async function serializeCsv(
  { columns, records }: CsvTable,
  advanceProgress: AdvanceProgress,
): Promise<string[]> {
  const headerLine = serializeRows([columns.map(({ header }) => header)]);
  const chunks = await mapBatches(records, advanceProgress, (batch) =>
    serializeRows(
      batch.map((record) =>
        columns.map(({ getValue }) => toCell(getValue(record))),
      ),
    ),
  );
  return [BYTE_ORDER_MARK + headerLine, ...chunks];
}
