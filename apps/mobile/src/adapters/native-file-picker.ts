import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { FilePicker } from '../services/file-picker.ts';

/** Where each library puts its copies. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const MAX_IMAGE_SIZE = 1440;

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // The export formats have no registered MIME type, so every file can be chosen.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const { uri, name } = assets[0];
    return { uri, fileName: name, byteCount: new File(uri).size };
  },

  async readBytes({ uri }, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  deletePickedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  /** The system's picker needs no permission. Encoding converts HEIC and drops the location. */
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (!assets?.[0]) return null;
    const { uri, width, height } = assets[0];
    const size =
      width > height
        ? { width: Math.min(width, MAX_IMAGE_SIZE) }
        : { height: Math.min(height || MAX_IMAGE_SIZE, MAX_IMAGE_SIZE) };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return new File(result.uri).bytes();
  },
};
