/** Files that the system never evicts. A `path` is relative and uses `/` as its separator. */
export interface FileStorage {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Leaves no file at `path` unless the download completes. */
  download(url: string, path: string, signal: AbortSignal): Promise<void>;
  /** Resolves to a URI that an image can load, or to null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  deleteDirectory(path: string): Promise<void>;
}
