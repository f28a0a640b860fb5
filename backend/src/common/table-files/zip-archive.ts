import type { Readable } from 'node:stream';

import { type Entry, openPromise, type ZipFile } from 'yauzl';

import { createFileTooLargeError, TableFileError, toDamagedFileError } from './table-file-error.js';

const MAX_ENTRY_COUNT = 100_000;
/** Directories, and the metadata and lock files that macOS and office suites leave behind. */
const IGNORED_ENTRY_PATTERN = /\/$|(?:^|\/)(?:__MACOSX\/|\.(?!\/)|~\$)/;

/** Random access to the files of a ZIP archive whose decompressed size is within a limit. */
export class ZipArchive {
  private readonly entries = new Map<string, Entry>();
  private decompressedBytes = 0;

  private constructor(private readonly zipFile: ZipFile) {}

  /** Checks the declared sizes; yauzl fails a stream that exceeds its declared size. */
  static async open(path: string, maxDecompressedBytes: number): Promise<ZipArchive> {
    let archive: ZipArchive | undefined;
    try {
      archive = new ZipArchive(await openPromise(path, { autoClose: false }));
      await archive.readDirectory(maxDecompressedBytes);
      return archive;
    } catch (error) {
      archive?.close();
      throw toDamagedFileError(error);
    }
  }

  get totalBytes(): number {
    return this.decompressedBytes;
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

  private async readDirectory(maxDecompressedBytes: number): Promise<void> {
    if (this.zipFile.entryCount > MAX_ENTRY_COUNT) {
      const detail = `archive must have at most ${MAX_ENTRY_COUNT} files, received ${this.zipFile.entryCount}`;
      throw new TableFileError('fileTooLarge', detail);
    }
    for await (const entry of this.zipFile.eachEntry()) {
      this.decompressedBytes += entry.uncompressedSize;
      if (this.decompressedBytes > maxDecompressedBytes) {
        throw createFileTooLargeError();
      }
      if (!IGNORED_ENTRY_PATTERN.test(entry.fileName)) {
        this.entries.set(entry.fileName, entry);
      }
    }
  }

  private getEntry(path: string): Entry {
    const entry = this.entries.get(path);
    if (!entry) {
      throw new TableFileError('fileDamaged', `archive has no file ${path}`);
    }
    return entry;
  }
}
