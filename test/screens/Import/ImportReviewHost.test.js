import { act, screen } from '@testing-library/react-native';
import {
  createMemoryFile,
  createMemoryFileSource,
} from '../../fakes/fileSource';
import { buildNamedMidi } from '../../support/buildMidi';
import { FUX_MELODY } from '../../support/buildProject';
import { confirmImport, renderImport } from '../../support/importActions';
import { pressControl } from '../../support/projectsScreen';
import { renderApp } from '../../support/renderApp';

const BASS_MELODY = 'C3 G2 D3 C3';
const hymnBytes = buildNamedMidi({ Soprano: FUX_MELODY, Bass: BASS_MELODY });
const bassFile = createMemoryFile(
  'bass.mid',
  buildNamedMidi({ Bass: BASS_MELODY }),
);

/** Starts an import that stays in the reading state until `finishReading` is called. */
async function renderSlowImport() {
  let resolveBytes;
  const bytesPromise = new Promise(resolve => (resolveBytes = resolve));
  const { fileSource } = await renderImport(hymnBytes, {
    readBytes: () => bytesPromise,
  });
  await screen.findByRole('progressbar', { name: 'Reading the file' });
  return {
    fileSource,
    finishReading: () => act(async () => resolveBytes(hymnBytes)),
  };
}

test('the ending of a long part is one press away', async () => {
  await renderImport(
    buildNamedMidi({ Soprano: 'A4 '.repeat(60) + FUX_MELODY }),
  );
  await pressControl('button', 'Take the ending');
  expect(await confirmImport()).toBe('A4 '.repeat(21) + FUX_MELODY);
});

test('the last of very many parts can be chosen', async () => {
  const violins = Array.from({ length: 55 }, (_, index) => [
    `Violin ${index}`,
    'E4 D4',
  ]);
  await renderImport(
    buildNamedMidi({ ...Object.fromEntries(violins), Bass: BASS_MELODY }),
  );
  await pressControl('button', 'Change part');
  await pressControl('button', 'Show more parts');
  await pressControl('radio', /Bass/);
  expect(await confirmImport()).toBe(BASS_MELODY);
});

test('a cancelled picker shows nothing', async () => {
  await renderApp();
  await screen.findByText('No melodies yet');
  await pressControl('button', 'Import');
  expect(screen.getByText('No melodies yet')).toBeVisible();
  expect(screen.queryByText(/could not/)).toBeNull();
});

test('a cancelled read never opens the review', async () => {
  const { finishReading } = await renderSlowImport();
  await pressControl('button', 'Cancel');
  await finishReading();
  expect(screen.queryByText(/hymn\.mid/)).toBeNull();
});

test('an error names its cause, and another file can be chosen', async () => {
  const { fileSource } = await renderImport(hymnBytes.slice(0, -5));
  expect(
    await screen.findByText('This file could not be read'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/The file is incomplete/)).toBeOnTheScreen();

  fileSource.queuePickedFile(bassFile);
  await pressControl('button', 'Choose another file');
  expect(await confirmImport()).toBe(BASS_MELODY);
});

describe('a file opened from another app', () => {
  test('is reviewed on a cold start', async () => {
    await renderApp({
      fileSource: createMemoryFileSource({ launchFile: bassFile }),
    });
    expect(await confirmImport()).toBe(BASS_MELODY);
  });

  test('replaces a file that is still being read', async () => {
    const { fileSource, finishReading } = await renderSlowImport();
    await act(async () => fileSource.openFile(bassFile));
    await finishReading();
    expect(await confirmImport()).toBe(BASS_MELODY);
  });

  test('takes over an open Editor', async () => {
    const { fileSource } = await renderImport(hymnBytes);
    await confirmImport();
    await act(async () => fileSource.openFile(bassFile));
    expect(await confirmImport()).toBe(BASS_MELODY);
  });
});
