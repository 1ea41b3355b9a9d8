import { strFromU8, unzipSync } from 'fflate';
import { encodeMusicFile } from '../../../src/formats/encodeMusicFile';
import { buildProject, parsePitches } from '../../support/buildProject';
import {
  getMeasures,
  getNotes,
  getPartNames,
  parseExportedXml,
} from '../../support/parseExportedXml';

function exportBytes({
  melody = 'D4 E4 D4',
  counter = 'A4 C#5 D5',
  notationValue = 'whole',
  format = 'musicxml',
  ...overrides
} = {}) {
  return encodeMusicFile({
    project: buildProject(melody, overrides),
    option: { pitches: parsePitches(counter) },
    notationValue,
    format,
  });
}

function exportScore(settings) {
  return parseExportedXml(exportBytes(settings));
}

describe('MusicXML', () => {
  test('starts with the declaration, the DOCTYPE and version 4.0', () => {
    expect(strFromU8(exportBytes()).split('\n', 3)).toEqual([
      '<?xml version="1.0" encoding="UTF-8"?>',
      expect.stringMatching(
        /^<!DOCTYPE score-partwise .*MusicXML 4.0 Partwise/,
      ),
      '<score-partwise version="4.0">',
    ]);
  });

  test.each([
    ['above', 'A4 C#5 D5', ['Counterpoint', 'Melody']],
    ['below', 'D4 C#4 D4', ['Melody', 'Counterpoint']],
  ])(
    'puts the higher voice first when the counter-line is %s',
    (position, counter, expectedNames) => {
      expect(getPartNames(exportScore({ position, counter }))).toEqual(
        expectedNames,
      );
    },
  );

  test('states the key, mode, time signature and clef', () => {
    const score = exportScore({
      melody: 'G4 A3 G3',
      counter: 'G4 F#4 G4',
      tonic: 7,
    });
    expect(getMeasures(score, 'Melody')[0].attributes).toEqual({
      divisions: '1',
      key: { fifths: '-1', mode: 'dorian' },
      time: { beats: '4', 'beat-type': '4' },
      clef: { sign: 'G', line: '2', 'clef-octave-change': '-1' },
    });
  });

  test('prints and plays the tempo', () => {
    expect(
      exportScore({ tempoBpm: 96 }).part[0].measure[0].direction,
    ).toMatchObject({
      'direction-type': {
        metronome: { 'beat-unit': 'quarter', 'per-minute': '96' },
      },
      sound: { tempo: '96' },
    });
  });

  test('writes ficta in G♯ aeolian as F double sharp', () => {
    const score = exportScore({
      melody: 'G#4 F#4 G#4',
      counter: 'G#4 A#4 G#4',
      tonic: 8,
      mode: 'aeolian',
    });
    expect(getNotes(score, 'Melody')[1]).toMatchObject({
      pitch: { step: 'F', alter: '2', octave: '4' },
      accidental: 'double-sharp',
    });
  });

  test('gives C♭4 the octave of its letter', () => {
    const score = exportScore({
      melody: 'Cb4',
      counter: 'Eb4',
      tonic: 3,
      mode: 'aeolian',
    });
    expect(getNotes(score, 'Melody')[0].pitch).toEqual({
      step: 'C',
      alter: '-1',
      octave: '4',
    });
  });

  test('keeps every rest except those after the last note', () => {
    const score = exportScore({
      melody: '- E4 - D4 - -',
      counter: '- C#5 - D5 - -',
    });
    expect(getNotes(score, 'Counterpoint').map(note => 'rest' in note)).toEqual(
      [true, false, true, false],
    );
  });

  test.each(['Melody', 'Counterpoint'])(
    'fills an odd last bar of the %s with a half rest',
    partName => {
      const lastMeasure = getMeasures(
        exportScore({ notationValue: 'half' }),
        partName,
      ).at(-1);
      expect(lastMeasure.note[1]).toEqual({
        rest: '',
        duration: '2',
        voice: '1',
        type: 'half',
      });
    },
  );

  test('ends with a final barline', () => {
    const barStyles = getMeasures(exportScore(), 'Melody').map(
      measure => measure.barline?.['bar-style'],
    );
    expect(barStyles).toEqual([undefined, undefined, 'light-heavy']);
  });

  test('replaces the characters that XML cannot hold', () => {
    expect(exportScore({ title: 'a\u0000b\uFFFFc' }).work['work-title']).toBe(
      'a b c',
    );
  });
});

describe('compressed MusicXML', () => {
  test('starts with an uncompressed mimetype entry', () => {
    const localHeaderByteCount = 30;
    const text = strFromU8(exportBytes({ format: 'mxl' }), true);
    expect(text.slice(localHeaderByteCount)).toMatch(
      /^mimetypeapplication\/vnd\.recordare\.musicxmlPK/,
    );
  });

  test('names the score in its container', () => {
    const entries = unzipSync(exportBytes({ format: 'mxl' }));
    const [, scorePath] = /full-path="(.+?)"/.exec(
      strFromU8(entries['META-INF/container.xml']),
    );
    expect(entries[scorePath]).toEqual(exportBytes());
  });
});
