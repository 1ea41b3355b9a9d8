import { getMelodyNotes } from '../../src/music/ficta';
import {
  ALL_KEYS,
  createKey,
  formatKeyName,
  getMiddleFinal,
  getScaleNote,
} from '../../src/music/key';
import { createSlots } from '../../src/music/line';
import { formatLineText, insertToken } from '../../src/music/lineText';
import { parseCounterText, parseMelodyText } from '../../src/music/melodyText';
import { parsePitches } from '../support/buildProject';

const D_DORIAN = createKey({ tonic: 2, mode: 'dorian' });
const parseFinished = text =>
  parseMelodyText(text, D_DORIAN, { isComplete: true });
const parseWhileTyping = text =>
  parseMelodyText(text, D_DORIAN, { isComplete: false });

describe('accepted input', () => {
  test.each([
    ['lower case', 'd4 f4 - e4'],
    ['commas', 'D4,F4, -, E4'],
    ['bar lines', '| D4 | F4 | - E4 ||'],
    ['extra spaces and line breaks', '  D4\tF4\r\n-\u00A0 E4\n'],
    ['an en dash', 'D4 F4 – E4'],
    ['an em dash', 'D4 F4 — E4'],
    ['a minus sign', 'D4 F4 − E4'],
    ['a natural sign', 'D4 F♮4 - E4'],
    ['full-width characters', 'Ｄ４　Ｆ４　－　Ｅ４'],
    ['the full stop that a double space types', 'D4. F4 - E4.'],
    ['a byte order mark', '\uFEFFD4 F4 - E4'],
  ])('%s', (_, text) => {
    expect(parseFinished(text).pitches).toEqual(parsePitches('D4 F4 - E4'));
  });

  test.each(['bb3', 'Bb3', 'B♭3', 'A#3', 'A♯3'])('%s is B♭3', text => {
    expect(
      parseMelodyText(text, createKey({ tonic: 5, mode: 'ionian' }), {
        isComplete: true,
      }).pitches,
    ).toEqual([58]);
  });

  test('the text of a ficta melody reads back in all 84 keys', () => {
    for (const key of ALL_KEYS) {
      const pitches = [0, 1, 2, 3, 4, 5, 6, 7].map(
        offset => getScaleNote(key, getMiddleFinal(key).step + offset).pitch,
      );
      const text = formatLineText(
        getMelodyNotes({
          ...key,
          musicaFicta: true,
          melody: createSlots(pitches),
        }),
      );
      expect(parseMelodyText(text, key, { isComplete: true }).pitches).toEqual(
        pitches,
      );
    }
  });
});

describe('errors', () => {
  test.each([
    ['D4 F E4', 'missingOctave', 'F'],
    ['D4 H4 E4', 'notANote', 'H4'],
    ['D4F4 E4', 'missingSpace', 'D4F4'],
    ['D4-F4-E4', 'missingSpace', 'D4-F4-E4'],
    ['D4 B1 E4', 'outOfRange', 'B1'],
    ['D4 D7', 'outOfRange', 'D7'],
    ['D4 F#4 E4', 'outOfScale', 'F#4'],
    ['D4 C#4 E4 D4', 'outOfScale', 'C#4'],
  ])('%s is refused as %s at %s', (text, code, tokenText) => {
    expect(parseFinished(text).error).toMatchObject({
      code,
      token: { text: tokenText, start: text.indexOf(tokenText) },
    });
  });

  test('a 33rd slot is refused', () => {
    expect(parseFinished('D4 '.repeat(5000)).error).toMatchObject({
      code: 'tooManySlots',
      token: { start: 96 },
    });
  });

  test('an unfinished last token is not an error while typing', () => {
    expect(parseWhileTyping('D4 F').pitches).toEqual([62]);
  });

  test('an unfinished last token is an error once typing ends', () => {
    expect(parseFinished('D4 F').error.code).toBe('missingOctave');
  });

  test.each([
    ['D4 F#4 E4 D4', 'D major'],
    ['G4 B4 F#4 G4', 'G major'],
    ['D4 F4 Bb4 E4 D4', 'D aeolian'],
  ])('%s suggests %s', (text, keyName) => {
    expect(formatKeyName(parseFinished(text).error.suggestedKey)).toBe(keyName);
  });

  test('a chromatic scale suggests no key', () => {
    expect(parseFinished('C4 C#4 D4 D#4 E4').error.suggestedKey).toBeNull();
  });
});

describe('the leading note', () => {
  test('raised before the final, it is stored diatonic and turns ficta on', () => {
    expect(parseFinished('D4 C#4 D4')).toEqual({
      pitches: parsePitches('D4 C4 D4'),
      fields: { musicaFicta: true },
    });
  });

  test('raised at the end, it awaits its final while typing', () => {
    expect(parseWhileTyping('D4 C#4 ').error).toBeUndefined();
  });

  test('marked natural before the final, it turns ficta off', () => {
    expect(parseFinished('D4 C♮4 D4').fields).toEqual({ musicaFicta: false });
  });
});

describe('a typed counter-line', () => {
  const parseCounter = text =>
    parseCounterText(text, parsePitches('D4 - E4 D4'), { isComplete: true });

  test('keeps a note outside the scale and leaves later slots unwritten', () => {
    expect(parseCounter('Bb4').pitches).toEqual([70, null, null, null]);
  });

  test('may not have a note over a melody rest', () => {
    expect(parseCounter('A4 A4').error.code).toBe('noteOverRest');
  });

  test('may not be longer than the melody', () => {
    expect(parseCounter('A4 - C5 D5 D5').error.code).toBe('tooManySlots');
  });
});

test.each([
  ['', 0, 0, 'G4 '],
  ['D4 F4', 5, 5, 'D4 F4 G4 '],
  ['D4 F4', 1, 1, 'D4 G4 F4'],
  ['D4 F4 E4', 3, 5, 'D4 G4 E4'],
])(
  'a note key turns "%s" with selection %i to %i into "%s"',
  (text, start, end, expectedText) => {
    expect(insertToken(text, { start, end }, 'G4').text).toBe(expectedText);
  },
);
