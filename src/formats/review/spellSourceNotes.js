import { spellPitch } from '../../music/key';
import { ENHARMONIC_FIFTHS } from './detectKey';

/**
 * Gives each note its letter: the written one, or for MIDI the one that it has in `detectedKey`.
 * @param {({ pitch: number, step?: number } | null)[]} notes
 * @param {import('../../music/key').Key} detectedKey
 * @param {number} [writtenFifths] The signature under which `step` was written.
 * @returns {(import('../../music/note').Note | null)[]}
 */
export function spellSourceNotes(
  notes,
  detectedKey,
  writtenFifths = detectedKey.fifths,
) {
  // A score in F♯ major becomes G♭ major, which moves every letter up by one.
  const stepOffset = Math.trunc(
    (writtenFifths - detectedKey.fifths) / ENHARMONIC_FIFTHS,
  );
  const spellNote = ({ pitch, step }) =>
    step === undefined
      ? spellPitch(detectedKey, pitch)
      : { pitch, step: step + stepOffset };
  return notes.map(note => note && spellNote(note));
}
