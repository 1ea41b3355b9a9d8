import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  decodeBase64Text,
  encodeBase64Text,
} from '../services/storage/base64Text';

const TEMPORARY_SUFFIX = '.tmp';

function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * On iOS, `writeFile` is atomic and `moveFile` rejects an existing destination.
 * On Android, `writeFile` truncates first and `moveFile` is an atomic rename.
 */
async function replaceFile(path, base64) {
  if (Platform.OS === 'ios') {
    await RNFS.writeFile(path, base64, 'base64');
    return;
  }
  await RNFS.writeFile(path + TEMPORARY_SUFFIX, base64, 'base64');
  await RNFS.moveFile(path + TEMPORARY_SUFFIX, path);
}

async function removeFile(path) {
  if (!(await RNFS.exists(path))) {
    return;
  }
  await RNFS.unlink(path);
  // On Android, `unlink` resolves even when the deletion fails.
  if (await RNFS.exists(path)) {
    throw new Error(`File exists after unlink: ${path}`);
  }
}

/**
 * The `FileStore` in the app's documents directory, excluded from iCloud backup.
 * @returns {import('../services/storage/projectFiles').FileStore}
 */
export function createDeviceFileStore() {
  const rootDirectory = `${RNFS.DocumentDirectoryPath}/Discant`;
  const resolvePath = path => `${rootDirectory}/${path}`;

  return {
    async read(path) {
      try {
        return decodeBase64Text(
          await RNFS.readFile(resolvePath(path), 'base64'),
        );
      } catch (error) {
        // Android reports any failure to open a file as ENOENT.
        if (
          error.code === 'ENOENT' &&
          !(await RNFS.exists(resolvePath(path)))
        ) {
          return null;
        }
        throw error;
      }
    },

    async write(path, text) {
      await RNFS.mkdir(getParentDirectory(resolvePath(path)), {
        NSURLIsExcludedFromBackupKey: true,
      });
      await replaceFile(resolvePath(path), encodeBase64Text(text));
    },

    async remove(path) {
      await removeFile(resolvePath(path) + TEMPORARY_SUFFIX);
      await removeFile(resolvePath(path));
    },

    async list(directory) {
      if (!(await RNFS.exists(resolvePath(directory)))) {
        return [];
      }
      const entries = await RNFS.readDir(resolvePath(directory));
      return entries.filter(entry => entry.isFile()).map(entry => entry.name);
    },
  };
}
