import { posix } from 'node:path';

export const FILE_SYSTEM_CONSTANTS = {
  RNFSDocumentDirectoryPath: '/documents',
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
};

function createError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

/**
 * The native module of react-native-fs, modelled on its iOS and Android source.
 *
 * `injectFault(operationIndex, faultType)` makes one later call go wrong, counted from 0:
 * - `error`: the call fails, and an Android write leaves half of its bytes.
 * - `killDuring`: the same, and no later call has any effect until `restart`.
 * - `killAfter`: the call takes effect, and no later call does.
 * @param {'ios' | 'android'} platform
 */
export function createNativeFileSystem(platform) {
  const isAndroid = platform === 'android';
  const files = new Map();
  const directories = new Set([
    FILE_SYSTEM_CONSTANTS.RNFSDocumentDirectoryPath,
  ]);
  const backupExclusions = new Set();
  let operationCount = 0;
  let fault = null;
  let isKilled = false;

  function requireEntry(entries, path, code) {
    if (!entries.has(path)) {
      throw createError(code, path);
    }
  }

  const operations = {
    exists: path => files.has(path) || directories.has(path),
    mkdir(path, options) {
      for (let parent = path; parent !== '/'; parent = posix.dirname(parent)) {
        directories.add(parent);
      }
      if (!isAndroid && options.NSURLIsExcludedFromBackupKey) {
        backupExclusions.add(path);
      }
    },
    readDir(directory) {
      requireEntry(directories, directory, 'EUNSPECIFIED');
      return [...files.keys(), ...directories]
        .filter(path => posix.dirname(path) === directory)
        .map(path => ({
          path,
          name: posix.basename(path),
          type: files.has(path)
            ? FILE_SYSTEM_CONSTANTS.RNFSFileTypeRegular
            : FILE_SYSTEM_CONSTANTS.RNFSFileTypeDirectory,
        }));
    },
    readFile(path) {
      requireEntry(files, path, 'ENOENT');
      return files.get(path).toString('base64');
    },
    writeFile(path, base64) {
      requireEntry(directories, posix.dirname(path), 'ENOENT');
      files.set(path, Buffer.from(base64, 'base64'));
    },
    moveFile(sourcePath, destinationPath) {
      requireEntry(files, sourcePath, 'ENOENT');
      if (!isAndroid && files.has(destinationPath)) {
        throw createError('ENSCOCOAERRORDOMAIN516', destinationPath);
      }
      files.set(destinationPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
    unlink(path) {
      requireEntry(files, path, isAndroid ? 'EUNSPECIFIED' : 'ENOENT');
      files.delete(path);
    },
  };

  function failOperation(name, [path, base64]) {
    if (isAndroid && name === 'writeFile') {
      operations.writeFile(path, base64.slice(0, base64.length / 2));
    }
    // Android's unlink ignores the result of File.delete().
    if (!isAndroid || name !== 'unlink') {
      throw createError('EIO', path);
    }
  }

  async function runOperation(name, args) {
    if (isKilled) {
      throw createError('EKILLED', args[0]);
    }
    if (operationCount++ !== fault?.operationIndex) {
      return operations[name](...args);
    }
    isKilled = fault.faultType !== 'error';
    return fault.faultType === 'killAfter'
      ? operations[name](...args)
      : failOperation(name, args);
  }

  return {
    files,
    backupExclusions,
    nativeMethods: Object.fromEntries(
      Object.keys(operations).map(name => [
        name,
        (...args) => runOperation(name, args),
      ]),
    ),
    getOperationCount: () => operationCount,
    injectFault(operationIndex, faultType) {
      fault = { operationIndex: operationCount + operationIndex, faultType };
    },
    restart() {
      fault = null;
      isKilled = false;
    },
  };
}
