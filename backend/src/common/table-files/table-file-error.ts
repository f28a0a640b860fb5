import { ApiError } from '../errors/api-error.js';

export const MAX_FILE_BYTES = 200 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;

type TableFileErrorCode =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'unsupportedFileFormat'
  | 'fileNotUtf8'
  | 'fileDamaged'
  | 'unclosedQuote'
  | 'tableNotFound'
  | 'severalTables'
  | 'missingColumns'
  | 'repeatedColumn'
  | 'noRows';

/** Refuses a whole file. Each of `subjects` (a column, sheet or row) becomes a field error. */
export class TableFileError extends ApiError {
  constructor(code: TableFileErrorCode, detail: string, subjects: string[] = []) {
    const fieldErrors = subjects.map((field) => ({ field, code, message: detail }));
    super(code === 'fileTooLarge' ? 413 : 400, code, detail, fieldErrors);
  }
}

export function createFileTooLargeError(): TableFileError {
  const detail = `file must have at most ${MAX_FILE_BYTES / 1024 / 1024} MB, also after decompression`;
  return new TableFileError('fileTooLarge', detail);
}

/** Maps a parser's or decompressor's error to a refusal. */
export function toDamagedFileError(error: unknown): TableFileError {
  if (error instanceof TableFileError) {
    return error;
  }
  const cause = error instanceof Error ? error.message : String(error);
  return new TableFileError('fileDamaged', `file is damaged or encrypted: ${cause}`);
}
