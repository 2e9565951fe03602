import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileTransfer } from '../../lib/services/file-transfer';

export function createFileTransfer(): FileTransfer {
  return {
    async pickFile() {
      // Neither platform has a built-in type for GPX, so a type filter would disable those files.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
    async exportFile({ name, mimeType, chunks }) {
      // The receiving app may read the file after shareAsync resolves, so it is kept until the next export.
      const directory = new Directory(Paths.cache, 'exports');
      if (directory.exists) directory.delete();
      const file = new File(directory, name);
      file.create({ intermediates: true });
      for await (const chunk of chunks) file.write(chunk, { append: true });
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
