import { pipeline, type Readable } from 'node:stream';

import { CsvError, parse } from 'csv-parse';

import { type Cell, parseCsvCell, type SheetRecord } from './cells.js';
import { TableFileError, toDamagedFileError } from './table-file-error.js';

export const CSV_DELIMITERS = [',', ';', '\t', '|'];

/** Above the largest valid row, so that an unclosed quote cannot buffer the whole file. */
const MAX_RECORD_BYTES = 1024 * 1024;
/** Wider than any spreadsheet. Further delimiters count towards MAX_RECORD_BYTES. */
const MAX_FIELD_COUNT = 20_000;

interface ParsedRecord {
  record: string[];
  raw: string;
}

export async function* readCsvRecords(
  input: Readable,
  delimiter: string,
): AsyncGenerator<SheetRecord> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    raw: true,
    max_record_size: MAX_RECORD_BYTES,
    ignore_last_delimiters: MAX_FIELD_COUNT,
  });
  // A failure destroys the parser, whose iterator then throws it.
  pipeline(input, decodeUtf8, parser, () => undefined);
  let rowNumber = 0;
  try {
    for await (const { record, raw } of parser as AsyncIterable<ParsedRecord>) {
      rowNumber += 1;
      yield { rowNumber, cells: record.map((field) => toCell(field, raw)) };
    }
  } catch (error) {
    throw error instanceof CsvError
      ? createUnclosedQuoteError(parser.info.records + 1)
      : toDamagedFileError(error);
  }
}

/** Yields the text of a UTF-8 stream without its byte-order mark. */
export async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (chunk?: Buffer): string => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new TableFileError('fileNotUtf8', 'file is not UTF-8; save it as "CSV UTF-8" or XLSX');
    }
  };
  for await (const chunk of chunks) {
    yield decode(chunk);
  }
  yield decode();
}

/**
 * With `relax_quotes`, a quote that is never closed joins the following rows to its field and
 * stays at the start of it. In a well-formed field that quote would be doubled in `rawRecord`.
 */
function toCell(field: string, rawRecord: string): Cell {
  const hasJoinedRows =
    field.startsWith('"') &&
    /[\r\n]/.test(field) &&
    !rawRecord.includes(`"${field.replaceAll('"', '""')}"`);
  return hasJoinedRows ? { text: field, damage: 'unclosedQuote' } : parseCsvCell(field);
}

function createUnclosedQuoteError(rowNumber: number): TableFileError {
  const detail = `row ${rowNumber} has a quotation mark that is not closed, or exceeds 1 MB`;
  return new TableFileError('unclosedQuote', detail, [String(rowNumber)]);
}
