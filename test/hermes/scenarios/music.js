import { createKey, formatKeyName, spellPitch } from '../../../src/music/key';
import { insertToken } from '../../../src/music/lineText';
import {
  parseCounterText,
  parseMelodyText,
} from '../../../src/music/melodyText';
import {
  ALL_KEYS,
  FUX_MELODY,
  formatNotes,
  parsePitches,
} from '../../support/buildProject';

const D_DORIAN = createKey({ tonic: 2, mode: 'dorian' });
const CHROMATIC_SCALE = parsePitches(
  'C4 C#4 D4 D#4 E4 F4 F#4 G4 G#4 A4 A#4 B4',
);

const TYPED_MELODIES = [
  FUX_MELODY,
  'd4, f4;\u00a0e4 – c♯4 | d4',
  'Ｄ４　Ｆ４，Ｅ４',
  'D4 F#4 E4 D4',
  'D4 🎵 E4',
  'D4 D9',
  'D4 '.repeat(33),
];

export function spellEveryKey() {
  return ALL_KEYS.map(key => [
    formatKeyName(key),
    formatNotes(CHROMATIC_SCALE.map(pitch => spellPitch(key, pitch))),
  ]);
}

export function parseTypedMelodies() {
  return TYPED_MELODIES.map(text =>
    parseMelodyText(text, D_DORIAN, { isComplete: true }),
  );
}

export function parseTypedCounterLine() {
  return parseCounterText('A4 B♭4 - G', parsePitches(FUX_MELODY), {
    isComplete: false,
  });
}

export function insertNoteAtCursor() {
  return insertToken('D4 E4', { start: 1, end: 1 }, 'F4');
}
