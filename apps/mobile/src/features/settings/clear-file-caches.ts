import { Image } from 'expo-image';
import type { FileSharer } from '../../services/file-sharer.ts';

/** Deletes the user's data outside the client's storage: data exports and their imports' pictures. */
export async function clearFileCaches(fileSharer: FileSharer): Promise<void> {
  fileSharer.deleteSharedFiles();
  await Image.clearDiskCache();
}
