import { buildLineEvents, buildMidi } from '../support/buildMidi';
import {
  buildKeyXml,
  buildLineXml,
  buildMusicXml,
} from '../support/buildMusicXml';
import { FUX_MELODY, parsePitches } from '../support/buildProject';
import { formatImportedMelody, importBytes } from '../support/importBytes';

const C_MAJOR = { tonic: 0, mode: 'ionian' };

function importLine(noteNames, choices) {
  return importBytes(buildMusicXml(buildLineXml(noteNames)), choices);
}

test('an unchanged melody warns only about durations', async () => {
  expect((await importLine(FUX_MELODY)).warnings).toEqual([
    'Durations discarded: each note becomes one slot',
  ]);
});

describe('the preselected part', () => {
  const chords = [...buildLineEvents('D3 E3'), ...buildLineEvents('F3 G3')];

  test('is the first monophonic one', async () => {
    expect(
      (await importBytes(buildMidi([chords, buildLineEvents(FUX_MELODY)])))
        .chosenPart,
    ).toBe(1);
  });

  test('is the first if all have chords', async () => {
    expect((await importBytes(buildMidi([chords, chords]))).chosenPart).toBe(0);
  });
});

describe('snapping', () => {
  test('keeps the written letter', async () => {
    expect(
      formatImportedMelody(await importLine('G#4 Ab4 D4 C4', C_MAJOR)),
    ).toBe('G4 A4 D4 C4');
  });

  test('keeps the letter that a MIDI note has in the detected key', async () => {
    const result = await importBytes(
      buildMidi([buildLineEvents('G4 F4 E4 D4')]),
      { mode: 'lydian' },
    );
    expect(formatImportedMelody(result)).toBe('G♯4 F♯4 E4 D4');
  });

  test('names each snapped note once', async () => {
    const { warnings } = await importLine('F#4 Bb4 F#4 D4 C4', C_MAJOR);
    expect(warnings).toContain(
      '3 notes snapped into C major: F♯4 to F4, B♭4 to B4',
    );
  });

  test('leaves the enharmonic of a scale note at its pitch', async () => {
    expect(formatImportedMelody(await importLine('E#4 D4 C4', C_MAJOR))).toBe(
      'F4 D4 C4',
    );
  });

  test('keeps the degree when F♯ major is respelled as G♭ major', async () => {
    const result = await importBytes(
      buildMusicXml(buildKeyXml(6) + buildLineXml('E4 G#4 F#4')),
    );
    expect(formatImportedMelody(result)).toBe('F4 A♭4 G♭4');
  });

  test('into a chosen key leaves the detected key and source pitches as they are', async () => {
    expect(await importLine(FUX_MELODY, { mode: 'ionian' })).toMatchObject({
      mode: 'ionian',
      detectedMode: 'dorian',
      sourcePitches: parsePitches(FUX_MELODY),
    });
  });
});

describe('the cadence', () => {
  test.each([
    ['D4 F4 C♯4 D4', true],
    ['D4 F4 C♯4 - D4', true],
    ['D4 F4 C4 D4', false],
    ['D4 F4 E4 D4', true],
  ])(
    'of "%s" sounds as in the file, with ficta %s',
    async (noteNames, musicaFicta) => {
      const result = await importLine(noteNames);
      expect(formatImportedMelody(result)).toBe(noteNames);
      expect(result.musicaFicta).toBe(musicaFicta);
      expect(result.warnings).toHaveLength(1);
    },
  );

  test('keeps its sound when the leading note is misspelled', async () => {
    expect(formatImportedMelody(await importLine('D4 F4 Db4 D4'))).toBe(
      'D4 F4 C♯4 D4',
    );
  });
});

test.each([
  ['F1 E1 D1', 'F2 E2 D2', 'Moved up 1 octave to fit C2–C7'],
  ['F8 E7 D7', 'F6 E5 D5', 'Moved down 2 octaves to fit C2–C7'],
  ['F8 E4 D1', 'F6 E4 D2', 'Notes outside C2–C7 moved by octaves to fit'],
])('shifts "%s" to "%s"', async (noteNames, expectedNotes, expectedWarning) => {
  const result = await importLine(noteNames);
  expect(formatImportedMelody(result)).toBe(expectedNotes);
  expect(result.warnings).toContain(expectedWarning);
});

describe('a part of 44 slots', () => {
  const noteNames = new Array(4).fill(FUX_MELODY).join(' ');

  test.each([
    [undefined, 0, 'Notes past 32 dropped'],
    [5, 5, 'Notes before 6 and past 37 dropped'],
    [40, 12, 'Notes before 13 dropped'],
  ])(
    'with startIndex %s gives 32 slots from index %i',
    async (startIndex, expectedIndex, expectedWarning) => {
      const result = await importLine(noteNames, { startIndex });
      expect(result.sourcePitches).toEqual(
        parsePitches(noteNames).slice(expectedIndex, expectedIndex + 32),
      );
      expect(result.warnings).toContain(expectedWarning);
    },
  );

  test('takes its key from its real ending', async () => {
    expect(await importLine(noteNames)).toMatchObject({
      tonic: 2,
      mode: 'dorian',
    });
  });
});

test('follows a key change to the chosen slots', async () => {
  const buildSection = (fifths, noteNames) =>
    buildKeyXml(fifths) + buildLineXml(noteNames).repeat(12);
  const bytes = buildMusicXml(
    buildSection(1, 'B4 A4 G4'),
    buildSection(-1, 'A4 G4 F4'),
  );
  expect((await importBytes(bytes)).detectedTonic).toBe(7);
  expect((await importBytes(bytes, { startIndex: 40 })).detectedTonic).toBe(5);
});
