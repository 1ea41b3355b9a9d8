import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { createDeviceExporter } from '../../src/native/exporter';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  fileName: 'Étude 1.mid',
  mimeType: 'audio/midi',
  bytes: Uint8Array.of(0, 255, 128),
};

beforeEach(() => {
  jest.clearAllMocks();
  RNFS.unlink.mockResolvedValue();
  Share.open.mockResolvedValue({ success: true, message: '' });
});

test('writes the bytes to the cache as base64', async () => {
  await createDeviceExporter().shareFile(file);
  expect(RNFS.writeFile).toHaveBeenCalledWith(
    '/cache/exports/1/Étude 1.mid',
    'AP+A',
    'base64',
  );
});

test('shares an encoded file URL with its type', async () => {
  await expect(createDeviceExporter().shareFile(file)).resolves.toBe(true);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/1/%C3%89tude%201.mid',
    type: 'audio/midi',
    failOnCancel: false,
  });
});

test('resolves to false when the user cancels', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  await expect(createDeviceExporter().shareFile(file)).resolves.toBe(false);
});

test('does not overwrite an earlier export of the same name', async () => {
  const exporter = createDeviceExporter();
  await exporter.shareFile(file);
  await exporter.shareFile(file);
  const [[firstPath], [secondPath]] = RNFS.writeFile.mock.calls;
  expect(secondPath).not.toBe(firstPath);
});

test('removes the exports of earlier launches when it is created', () => {
  createDeviceExporter();
  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/exports');
});

test('works on a first launch, when there is nothing to remove', async () => {
  RNFS.unlink.mockRejectedValue(new Error('File does not exist'));
  await expect(createDeviceExporter().shareFile(file)).resolves.toBe(true);
});

test('rejects without opening the share sheet when the write fails', async () => {
  RNFS.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(createDeviceExporter().shareFile(file)).rejects.toThrow(
    'ENOSPC',
  );
  expect(Share.open).not.toHaveBeenCalled();
});
