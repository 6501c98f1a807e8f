import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../services/file-sharer.ts';

const DIRECTORY_NAME = 'shared-files';

export const nativeFileSharer: FileSharer = {
  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async shareZipDownload(fileName, { url, headers }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.parentDirectory.create({ idempotent: true });
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },

  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
