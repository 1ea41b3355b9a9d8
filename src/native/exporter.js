import { fromByteArray } from 'base64-js';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

/**
 * Writes each export to the cache directory and opens the system share sheet. Creating it removes
 * the exports of earlier launches: Android reports a share before the target has read the file, so
 * a file cannot be removed when its share ends.
 * @returns {import('../services/exportService').Exporter}
 */
export function createDeviceExporter() {
  const exportDirectory = `${RNFS.CachesDirectoryPath}/exports`;
  // `unlink` is recursive, and rejects when the directory does not exist.
  const cleanup = RNFS.unlink(exportDirectory).catch(() => {});
  let exportCount = 0;

  async function shareFile({ fileName, mimeType, bytes }) {
    await cleanup;
    // Its own directory, because a target can still be reading an earlier file of the same name.
    exportCount += 1;
    const directory = `${exportDirectory}/${exportCount}`;
    const filePath = `${directory}/${fileName}`;
    await RNFS.mkdir(directory);
    await RNFS.writeFile(filePath, fromByteArray(bytes), 'base64');
    const { success } = await Share.open({
      url: encodeURI(`file://${filePath}`),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  }

  return { shareFile };
}
