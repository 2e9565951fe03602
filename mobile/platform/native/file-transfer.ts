import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { type FileTransfer, isFileUrl, type PickedFile } from '../../lib/services/file-transfer';

function openFile(url: string): PickedFile {
  const file = new File(url);
  // iOS never empties the inbox, and includes it in backups.
  if (/^file:.*\/Documents\/Inbox\//.test(url) && file.exists)
    file.moveSync(Paths.cache, { overwrite: true });
  // A content URI can end in an id, or in an encoded path such as "primary%3ADownload%2FBig%20Red.gpx".
  const name = /[^/:]+\.\w+$/.exec(decodeURIComponent(url))?.[0] ?? 'Shared file';
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export function createFileTransfer(): FileTransfer {
  return {
    async pickFile() {
      // Neither platform has a built-in type for GPX, so a type filter would disable those files.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
    watchOpenedFiles(listener) {
      const handleUrl = async (url: string | null): Promise<void> => {
        if (url && isFileUrl(url)) listener(openFile(url));
      };
      Linking.getInitialURL().then(handleUrl).catch(console.warn);
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url).catch(console.warn));
      return () => subscription.remove();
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
