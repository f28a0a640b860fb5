import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './fileStorage';

/** Fills a temporary file and renames it, so that an interruption leaves no truncated file. */
async function writeAtomically(path: string, fill: (file: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.document, `${path}.part`);
  temporaryFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await fill(temporaryFile);
  await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
}

/** Stores files in the app's document directory. */
export const documentFileStorage: FileStorage = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  writeText(path, text) {
    return writeAtomically(path, (file) => file.write(text));
  },

  download(url, path, signal) {
    return writeAtomically(path, (file) =>
      File.downloadFileAsync(url, file, { idempotent: true, signal }),
    );
  },

  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
