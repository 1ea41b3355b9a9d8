import { createMemoryFileStore } from '../fakes/fileStore';
import { simulateDeviceStorage } from '../support/simulateDeviceStorage';

describe.each([
  ['in memory', () => createMemoryFileStore()],
  ['on iOS', () => simulateDeviceStorage('ios').fileStore],
  ['on Android', () => simulateDeviceStorage('android').fileStore],
])('FileStore contract %s', (_, createFileStore) => {
  let fileStore;
  beforeEach(() => {
    fileStore = createFileStore();
  });

  test('reads null for a missing file', async () => {
    expect(await fileStore.read('settings.json')).toBeNull();
  });

  test.each(['settings.json', 'projects/a.json'])(
    'reads what was written to %s',
    async path => {
      await fileStore.write(path, 'text');
      expect(await fileStore.read(path)).toBe('text');
    },
  );

  test('keeps text in any script', async () => {
    const text = 'Étude F♯ 練習曲 لحن 🎵\n';
    await fileStore.write('a.json', text);
    expect(await fileStore.read('a.json')).toBe(text);
  });

  test('replaces a longer file entirely', async () => {
    await fileStore.write('a.json', 'a long text');
    await fileStore.write('a.json', 'short');
    expect(await fileStore.read('a.json')).toBe('short');
  });

  test('lists nothing for a missing directory', async () => {
    expect(await fileStore.list('projects')).toEqual([]);
  });

  test('lists only the files directly in a directory', async () => {
    await fileStore.write('projects/a.json', 'a');
    await fileStore.write('projects/nested/b.json', 'b');
    await fileStore.write('projects.json', 'c');
    expect(await fileStore.list('projects')).toEqual(['a.json']);
  });

  test('removes only the given file', async () => {
    await fileStore.write('projects/a.json', 'a');
    await fileStore.write('projects/b.json', 'b');
    await fileStore.remove('projects/a.json');
    expect(await fileStore.list('projects')).toEqual(['b.json']);
  });

  test('accepts the removal of a missing file', async () => {
    await expect(fileStore.remove('projects/a.json')).resolves.toBeUndefined();
  });
});

describe('device FileStore', () => {
  test('writes only to directories that iCloud excludes', async () => {
    const { fileStore, fileSystem } = simulateDeviceStorage('ios');
    await fileStore.write('projects/a.json', 'a');
    await fileStore.write('settings.json', 'b');
    expect([...fileSystem.backupExclusions]).toEqual([
      '/documents/Discant/projects',
      '/documents/Discant',
    ]);
  });

  test('rejects a read error other than a missing file', async () => {
    const { fileStore, fileSystem } = simulateDeviceStorage('ios');
    fileSystem.injectFault(0, 'error');
    await expect(fileStore.read('a.json')).rejects.toThrow('EIO');
  });

  test('rejects when Android silently fails to delete', async () => {
    const { fileStore, fileSystem } = simulateDeviceStorage('android');
    await fileStore.write('a.json', 'a');
    jest.spyOn(fileSystem.files, 'delete').mockReturnValue(false);
    await expect(fileStore.remove('a.json')).rejects.toThrow('after unlink');
  });

  test('removes the temporary file of an interrupted write too', async () => {
    const { fileStore, fileSystem } = simulateDeviceStorage('android');
    await fileStore.write('a.json', 'a');
    fileSystem.files.set('/documents/Discant/a.json.tmp', Buffer.from('{'));
    await fileStore.remove('a.json');
    expect(fileSystem.files.size).toBe(0);
  });
});
