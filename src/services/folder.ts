export interface WriteOptions {
  encoding?: 'base64';
  append?: boolean;
}

/** Files under one root. Paths are relative to it, because iOS moves the root with each update. */
export interface Folder {
  uri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Makes the folders on the way. */
  write(path: string, content: string | Uint8Array, options?: WriteOptions): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** The names in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a folder with all that it holds, if it is there. */
  removeFolder(folder: string): Promise<void>;
}
