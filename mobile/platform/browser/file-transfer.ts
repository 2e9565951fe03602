import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer } from '../../lib/services/file-transfer';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export function createFileTransfer(): FileTransfer {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
    async exportFile({ name, mimeType, chunks }) {
      const parts: Blob[] = [];
      for await (const chunk of chunks) parts.push(new Blob([chunk]));
      const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
    },
  };
}
