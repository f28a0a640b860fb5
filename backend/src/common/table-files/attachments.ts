import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { toDamagedFileError } from './table-file-error.js';
import type { ZipArchive } from './zip-archive.js';

/** The files that lie beside a table in its ZIP archive. */
export class Attachments {
  private readonly pathsByFileName = new Map<string, string[]>();

  constructor(
    private readonly archive: ZipArchive,
    private readonly tablePath: string,
  ) {
    for (const path of archive.listPaths()) {
      const fileName = getComparableName(path);
      const paths = this.pathsByFileName.get(fileName) ?? [];
      paths.push(path);
      this.pathsByFileName.set(fileName, paths);
    }
  }

  /**
   * Returns the file at `reference` relative to the table or, failing that, every file whose
   * path ends with it in any letter case. Several results mean that `reference` is ambiguous.
   */
  findPaths(reference: string): string[] {
    const relativePath = posix.normalize(reference.replaceAll('\\', '/'));
    const exactPath = posix.join(posix.dirname(this.tablePath), relativePath);
    if (this.archive.hasFile(exactPath)) {
      return [exactPath];
    }
    const suffix = `/${relativePath.toLowerCase()}`;
    const candidates = this.pathsByFileName.get(getComparableName(relativePath)) ?? [];
    return candidates.filter((path) => `/${path.toLowerCase()}`.endsWith(suffix));
  }

  getFileSize(path: string): number {
    return this.archive.getFileSize(path);
  }

  async readFile(path: string): Promise<Buffer> {
    try {
      return await buffer(await this.archive.openFile(path));
    } catch (error) {
      throw toDamagedFileError(error);
    }
  }
}

function getComparableName(path: string): string {
  return posix.basename(path).toLowerCase();
}
