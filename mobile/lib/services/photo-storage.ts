/** Durable storage for the traveller's own photos. Rows hold file names, because iOS moves the directory. */
export interface PhotoStorage {
  moveFile: (sourceUri: string, fileName: string) => Promise<void>;
  writeFile: (fileName: string, jpegBytes: ArrayBuffer) => Promise<void>;
  /** A URI for an image view, or null when the file is missing. */
  getFileUri: (fileName: string) => Promise<string | null>;
  /** A value for FormData, or null when the file is missing. */
  readFile: (fileName: string) => Promise<Blob | null>;
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}
