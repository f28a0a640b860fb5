import { stringify } from 'csv-stringify/sync';

import { escapeCell } from './cells.js';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Yields a CSV file, one chunk a batch. No cell of it runs as a spreadsheet formula. */
export async function* writeCsv(
  headers: readonly string[],
  rowBatches: AsyncIterable<string[][]> | Iterable<string[][]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([headers]);
  for await (const rows of rowBatches) {
    yield formatRows(rows);
  }
}

function formatRows(rows: (readonly string[])[]): string {
  const escapedRows = rows.map((row) => row.map(escapeCell));
  return stringify(escapedRows, { quoted: true, record_delimiter: 'windows' });
}
