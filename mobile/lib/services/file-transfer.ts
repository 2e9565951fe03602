import type { Unsubscribe } from './device-status';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8 in order, so that a large file is never one string. */
  chunks: AsyncIterable<string>;
}

export interface FileTransfer {
  /** Resolves to null when the traveller cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet on the phone, and downloads in the browser. */
  exportFile: (file: ExportedFile) => Promise<void>;
  /** Reports each file that another app opens in this one, including at launch. Absent in the browser. */
  watchOpenedFiles?: (listener: (file: PickedFile) => void) => Unsubscribe;
}

/** The system delivers an opened file as a link with one of these schemes. */
export function isFileUrl(url: string): boolean {
  return /^(file|content):/.test(url);
}
