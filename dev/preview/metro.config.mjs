import { getDefaultConfig } from 'expo/metro-config';
import path from 'node:path';

const config = getDefaultConfig(import.meta.dirname);

/** Metro watches only workspaces by default, which omits the fakes and the bundled images. */
const extraDirectories = ['..', '../../content/images'].map((directory) =>
  path.resolve(import.meta.dirname, directory),
);

export default { ...config, watchFolders: [...config.watchFolders, ...extraDirectories] };
