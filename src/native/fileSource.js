import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';

const DEFAULT_FILE_NAME = 'Imported melody';
const SILENT_PICKER_CODES = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];
const FILE_URI_PATTERN = /^(file|content):/;

/** Some Android apps send a URI that they have not percent-encoded. */
function decodePath(path) {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

/** An Android content URI may end in a row id instead of a file name. */
function getFileName(uri) {
  const [lastSegment] = uri.split(/[?#]/)[0].split('/').slice(-1);
  const [name] = decodePath(lastSegment).split(/[/:]/).slice(-1);
  return name.includes('.') ? name : DEFAULT_FILE_NAME;
}

/** `unlink` rejects for a missing path, and a failed removal must not fail an import. */
function removeTemporaryPath(path) {
  return RNFS.unlink(path).catch(() => {});
}

/** iOS puts "Open with" copies in the Inbox, where one stays if the app is killed while reading it. */
function removeStaleInboxFiles(launchUrl) {
  if (Platform.OS === 'ios' && !launchUrl) {
    removeTemporaryPath(`${RNFS.DocumentDirectoryPath}/Inbox`);
  }
}

/** The `FileSource` of a device: the system picker and "Open with Discant". */
export function createDeviceFileSource() {
  const copyDirectory = `${RNFS.CachesDirectoryPath}/imports`;
  const staleCopyRemoval = removeTemporaryPath(copyDirectory);
  let copyCount = 0;

  // iOS hands the app its own copy of a file. Android grants access to the user's original.
  function createSourceFile({ uri, name, size }) {
    const isAppCopy = Platform.OS === 'ios';
    const path = isAppCopy
      ? decodePath(uri.replace('file://', ''))
      : `${copyDirectory}/${++copyCount}`;
    let hasCopy = isAppCopy;

    async function ensureCopy() {
      if (!hasCopy) {
        await staleCopyRemoval;
        await RNFS.mkdir(copyDirectory);
        await RNFS.copyFile(uri, path);
        hasCopy = true;
      }
      return path;
    }

    return {
      name: name ?? getFileName(uri),
      // A provider reports an unknown size as null, 0 or -1.
      getByteCount: async () =>
        size > 0 ? size : (await RNFS.stat(await ensureCopy())).size,
      readBytes: async () =>
        toByteArray(await RNFS.readFile(await ensureCopy(), 'base64')),
      removeCopy: () => removeTemporaryPath(path),
    };
  }

  async function pickFile() {
    try {
      // Providers disagree on the type of MusicXML, so the picker offers every file.
      const [pickedFile] = await pick({ mode: 'import', type: types.allFiles });
      return createSourceFile(pickedFile);
    } catch (error) {
      if (isErrorWithCode(error) && SILENT_PICKER_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  }

  function subscribeToOpenedFiles(onFile) {
    function handleUrl({ url }) {
      if (url && FILE_URI_PATTERN.test(url)) {
        onFile(createSourceFile({ uri: url }));
      }
    }

    // On Android, JavaScript outlives an activity, and each new activity has its own launch URL.
    Linking.getInitialURL().then(url => {
      removeStaleInboxFiles(url);
      handleUrl({ url });
    });
    const subscription = Linking.addEventListener('url', handleUrl);
    return () => subscription.remove();
  }

  return { pickFile, subscribeToOpenedFiles };
}
