import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';

import { Attachments } from './attachments.js';
import type { SheetRecord } from './cells.js';
import { CSV_DELIMITERS, readCsvRecords } from './csv-records.js';
import {
  createFileTooLargeError,
  MAX_FILE_BYTES,
  TableFileError,
  toDamagedFileError,
} from './table-file-error.js';
import {
  assertUsableHeader,
  findHeader,
  type TableFormat,
  type TableHeader,
} from './table-header.js';
import { readTableRows, type TableRow } from './table-rows.js';
import { withTemporaryDirectory } from './temporary-directory.js';
import { readXlsxRecords } from './xlsx-records.js';
import { readWorkbook, WORKBOOK_PATH } from './xlsx-workbook.js';
import { ZipArchive } from './zip-archive.js';

const ZIP_SIGNATURE_PATTERN = /^504b0/;
/** XLS and encrypted XLSX, PDF, PNG and JPEG. */
const UNSUPPORTED_SIGNATURE_PATTERN = /^(?:d0cf11e0|25504446|89504e47|ffd8ff)/;
const TABLE_PATH_PATTERN = /\.(?:csv|tsv|xlsx)$/i;

export interface Table<Column extends string> {
  header: TableHeader<Column>;
  rows: AsyncIterable<TableRow<Column>>;
  /** Undefined unless the table came in a ZIP archive. */
  attachments?: Attachments;
  /** The workbook has pictures placed on its sheets, which are not read. */
  hasEmbeddedImages?: boolean;
}

type TableConsumer<Column extends string, Result> = (table: Table<Column>) => Promise<Result>;

/**
 * Streams a CSV file, an XLSX file or a ZIP archive of one to `consume`; the content decides which.
 * Throws TableFileError for a fault of the whole file.
 */
export async function readTableFile<Column extends string, Result>(
  path: string,
  format: TableFormat<Column>,
  consume: TableConsumer<Column, Result>,
): Promise<Result> {
  if ((await stat(path)).size > MAX_FILE_BYTES) {
    throw createFileTooLargeError();
  }
  return readFile(path, format, consume);
}

/** `enclosingBytes` is the decompressed size of the other files, for a table from an archive. */
async function readFile<Column extends string, Result>(
  path: string,
  format: TableFormat<Column>,
  consume: TableConsumer<Column, Result>,
  enclosingBytes?: number,
): Promise<Result> {
  const signature = (await buffer(createReadStream(path, { end: 3 }))).toString('hex');
  if (UNSUPPORTED_SIGNATURE_PATTERN.test(signature)) {
    throw createUnsupportedFormatError();
  }
  if (!ZIP_SIGNATURE_PATTERN.test(signature)) {
    return consume(await openCsvTable(path, format));
  }
  const archive = await ZipArchive.open(path, MAX_FILE_BYTES - (enclosingBytes ?? 0));
  try {
    if (archive.hasFile(WORKBOOK_PATH)) {
      return await consume(await openXlsxTable(archive, format));
    }
    const isOtherDocument = archive.hasFile('mimetype') || archive.hasFile('[Content_Types].xml');
    if (isOtherDocument || enclosingBytes !== undefined) {
      throw createUnsupportedFormatError();
    }
    return await readArchivedTable(archive, format, consume);
  } finally {
    archive.close();
  }
}

function readArchivedTable<Column extends string, Result>(
  archive: ZipArchive,
  format: TableFormat<Column>,
  consume: TableConsumer<Column, Result>,
): Promise<Result> {
  const tablePath = getTablePath(archive);
  const attachments = new Attachments(archive, tablePath);
  return withTemporaryDirectory(async (directory) => {
    const extractedPath = join(directory, 'table');
    await pipeline(await archive.openFile(tablePath), createWriteStream(extractedPath)).catch(
      (error: unknown) => Promise.reject(toDamagedFileError(error)),
    );
    const otherBytes = archive.getTotalSize() - archive.getFileSize(tablePath);
    return readFile(
      extractedPath,
      format,
      (table) => consume({ ...table, attachments }),
      otherBytes,
    );
  });
}

function getTablePath(archive: ZipArchive): string {
  const tablePaths = archive.listPaths().filter((path) => TABLE_PATH_PATTERN.test(path));
  const [tablePath] = tablePaths;
  if (tablePath === undefined) {
    throw new TableFileError('tableNotFound', 'archive must hold one CSV or XLSX file, found none');
  }
  assertSingleTable(tablePaths);
  return tablePath;
}

/** The delimiter is the one that splits a row into the required headers. */
async function openCsvTable<Column extends string>(
  path: string,
  format: TableFormat<Column>,
): Promise<Table<Column>> {
  const candidates: Candidate<Column>[] = [];
  let parseError: unknown;
  for (const delimiter of CSV_DELIMITERS) {
    const readRecords = (): AsyncIterable<SheetRecord> =>
      readCsvRecords(createReadStream(path), delimiter);
    try {
      candidates.push({ readRecords, header: await findHeader(readRecords(), format) });
    } catch (error) {
      parseError ??= error;
    }
  }
  if (parseError && !candidates.some(isComplete)) {
    throw parseError;
  }
  return openBestCandidate(candidates, true);
}

async function openXlsxTable<Column extends string>(
  archive: ZipArchive,
  format: TableFormat<Column>,
): Promise<Table<Column>> {
  const workbook = await readWorkbook(archive);
  const candidates: (Candidate<Column> & { name: string })[] = [];
  for (const { name, path } of workbook.sheets) {
    const readRecords = (): AsyncIterable<SheetRecord> => readXlsxRecords(workbook, path);
    candidates.push({ name, readRecords, header: await findHeader(readRecords(), format) });
  }
  assertSingleTable(candidates.filter(isComplete).map(({ name }) => name));
  const hasEmbeddedImages = archive.listPaths().some((path) => path.startsWith('xl/media/'));
  return { ...(await openBestCandidate(candidates, false)), hasEmbeddedImages };
}

/** One sheet of a workbook, or a CSV file under one delimiter. */
interface Candidate<Column extends string> {
  header: TableHeader<Column>;
  readRecords: () => AsyncIterable<SheetRecord>;
}

function isComplete<Column extends string>({ header }: Candidate<Column>): boolean {
  return header.missingColumns.length === 0;
}

async function openBestCandidate<Column extends string>(
  candidates: Candidate<Column>[],
  isDelimited: boolean,
): Promise<Table<Column>> {
  const [best] = candidates.toSorted(
    (left, right) => left.header.missingColumns.length - right.header.missingColumns.length,
  );
  if (!best) {
    throw new TableFileError('tableNotFound', 'workbook has no visible sheet');
  }
  assertUsableHeader(best.header);
  const readRows = (): Table<Column>['rows'] =>
    readTableRows(best.readRecords(), best.header, isDelimited);
  // A first pass refuses a file with too many rows before the consumer spends far longer on them.
  await finished(Readable.from(readRows()).resume());
  return { header: best.header, rows: readRows() };
}

function assertSingleTable(names: string[]): void {
  if (names.length > 1) {
    const listedNames = names.slice(0, 10);
    const detail = `file must hold one table, found ${names.length}: ${listedNames.join(', ')}`;
    throw new TableFileError('severalTables', detail, listedNames);
  }
}

function createUnsupportedFormatError(): TableFileError {
  const detail = 'file must be CSV, XLSX without a password, or a ZIP archive of one';
  return new TableFileError('unsupportedFileFormat', detail);
}
