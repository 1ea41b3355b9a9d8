import { pick } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createDeviceFileSource } from '../../src/native/fileSource';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
}));

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(async () => {}),
  mkdir: jest.fn(async () => {}),
  readFile: jest.fn(async () => 'AQID'),
  stat: jest.fn(async () => ({ size: 3 })),
  unlink: jest.fn(async () => {}),
}));

const CONTENT_URI = 'content://downloads/document/42';

function pickFile(response) {
  pick.mockResolvedValue([response]);
  return createDeviceFileSource().pickFile();
}

/** Subscribes, waits for the launch URL and returns the live list of opened file names. */
async function recordOpenedNames(fileSource) {
  const names = [];
  fileSource.subscribeToOpenedFiles(file => names.push(file.name));
  await Linking.getInitialURL();
  return names;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  Linking.getInitialURL.mockResolvedValue(null);
});

test('removes the copies that an earlier run left behind', () => {
  createDeviceFileSource();
  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/imports');
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'gives no file on %s',
  async code => {
    pick.mockRejectedValue({ code });
    expect(await createDeviceFileSource().pickFile()).toBeNull();
  },
);

test('passes on any other picker failure', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(createDeviceFileSource().pickFile()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('on Android, reads and removes one copy, never the original', async () => {
  const file = await pickFile({ uri: CONTENT_URI, name: null, size: null });
  expect(await file.getByteCount()).toBe(3);
  expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
  await file.removeCopy();
  expect(RNFS.copyFile.mock.calls).toEqual([[CONTENT_URI, '/cache/imports/1']]);
  expect(RNFS.unlink.mock.calls).toEqual([
    ['/cache/imports'],
    ['/cache/imports/1'],
  ]);
});

test('gives a known size without copying the file', async () => {
  const file = await pickFile({
    uri: CONTENT_URI,
    name: 'film.mp4',
    size: 9e8,
  });
  expect(await file.getByteCount()).toBe(9e8);
  expect(RNFS.copyFile).not.toHaveBeenCalled();
});

test('on iOS, reads and removes the inbox copy at its decoded path', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const file = await pickFile({
    uri: 'file:///app/Inbox/No.%20%231.mid',
    name: 'No. #1.mid',
    size: 3,
  });
  await file.readBytes();
  await file.removeCopy();
  expect(RNFS.readFile).toHaveBeenCalledWith('/app/Inbox/No. #1.mid', 'base64');
  expect(RNFS.unlink).toHaveBeenLastCalledWith('/app/Inbox/No. #1.mid');
});

test('reports the launch file of each new Android activity', async () => {
  const fileSource = createDeviceFileSource();
  Linking.getInitialURL.mockResolvedValue('content://files/hymn.mid');
  expect(await recordOpenedNames(fileSource)).toEqual(['hymn.mid']);
  Linking.getInitialURL.mockResolvedValue('content://files/carol.mid');
  expect(await recordOpenedNames(fileSource)).toEqual(['carol.mid']);
});

test.each([
  [null, true],
  ['file:///documents/Inbox/hymn.mid', false],
])(
  'with launch URL %s, removal of the iOS Inbox is %s',
  async (launchUrl, isRemoved) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Linking.getInitialURL.mockResolvedValue(launchUrl);
    await recordOpenedNames(createDeviceFileSource());
    expect(RNFS.unlink.mock.calls.flat().includes('/documents/Inbox')).toBe(
      isRemoved,
    );
  },
);

test.each([
  [
    'content://storage/document/primary%3AMusic%2FAve%20Maria.mxl',
    ['Ave Maria.mxl'],
  ],
  ['content://files/100%.mid?version=2', ['100%.mid']],
  [CONTENT_URI, ['Imported melody']],
  ['discant://settings', []],
])('the later URL %s opens %j', async (url, expectedNames) => {
  const names = await recordOpenedNames(createDeviceFileSource());
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url });
  expect(names).toEqual(expectedNames);
});
