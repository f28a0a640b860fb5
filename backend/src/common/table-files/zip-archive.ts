import type { Readable } from 'node:stream';

import { type Entry, openPromise, type ZipFile } from 'yauzl';

import { createFileTooLargeError, TableFileError, toDamagedFileError } from './table-file-error.js';

const MAX_ENTRY_COUNT = 100_000;
/** Directories, and the metadata and lock files that macOS and office suites leave behind. */
const IGNORED_ENTRY_PATTERN = /\/$|(?:^|\/)(?:__MACOSX\/|\.(?!\/)|~\$)/;

/** Random access to the files of a ZIP archive whose decompressed size is within a limit. */
export class ZipArchive {
  private constructor(
    private readonly zipFile: ZipFile,
    private readonly entries: Map<string, Entry>,
  ) {}

  static async open(path: string, maxDecompressedBytes: number): Promise<ZipArchive> {
    let zipFile: ZipFile | undefined;
    try {
      zipFile = await openPromise(path, { autoClose: false });
      return new ZipArchive(zipFile, await readEntries(zipFile, maxDecompressedBytes));
    } catch (error) {
      zipFile?.close();
      throw toDamagedFileError(error);
    }
  }

  getTotalSize(): number {
    return [...this.entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  }

  listPaths(): string[] {
    return [...this.entries.keys()];
  }

  hasFile(path: string): boolean {
    return this.entries.has(path);
  }

  getFileSize(path: string): number {
    return this.getEntry(path).uncompressedSize;
  }

  openFile(path: string): Promise<Readable> {
    return this.zipFile.openReadStreamPromise(this.getEntry(path)).catch((error: unknown) => {
      throw toDamagedFileError(error);
    });
  }

  close(): void {
    this.zipFile.close();
  }

  private getEntry(path: string): Entry {
    const entry = this.entries.get(path);
    if (!entry) {
      throw new TableFileError('fileDamaged', `archive has no file ${path}`);
    }
    return entry;
  }
}

/** Checks the declared sizes; yauzl fails a stream that exceeds its declared size. */
async function readEntries(zipFile: ZipFile, maxBytes: number): Promise<Map<string, Entry>> {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    const detail = `archive must have at most ${MAX_ENTRY_COUNT} files, received ${zipFile.entryCount}`;
    throw new TableFileError('fileTooLarge', detail);
  }
  const entries = new Map<string, Entry>();
  let totalBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    totalBytes += entry.uncompressedSize;
    if (totalBytes > maxBytes) {
      throw createFileTooLargeError();
    }
    if (!IGNORED_ENTRY_PATTERN.test(entry.fileName)) {
      entries.set(entry.fileName, entry);
    }
  }
  return entries;
}
