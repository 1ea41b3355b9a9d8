import { isRaisedLeadingPitch } from '../../music/ficta';
import {
  getScaleDegree,
  getScaleNote,
  isPitchInScale,
  spellPitch,
} from '../../music/key';
import { getPitches, getSoundingIndexes } from '../../music/line';
import { MODES } from '../../music/modes';

/**
 * Moves each note outside the scale a semitone, to the scale note of the same letter. A 7–1
 * cadence keeps its sound: `musicaFicta` is on if the 7th was raised, and off if it was not.
 * @param {(import('../../music/note').Note | null)[]} sourceNotes
 * @param {import('../../music/key').Key} key
 * @returns {{ pitches: (number | null)[], musicaFicta: boolean, snaps: { from, to }[] }} `from`
 *   and `to` are notes.
 */
export function snapToKey(sourceNotes, key) {
  const notes = sourceNotes.map(note => note && respellNote(key, note));
  const leadingIndex = findCadentialSeventhIndex(key, notes);
  const isRaised =
    leadingIndex !== -1 && isRaisedLeadingPitch(key, notes[leadingIndex].pitch);
  if (isRaised) {
    // D♭–D is the same cadence as C♯–D.
    notes[leadingIndex] = spellPitch(key, notes[leadingIndex].pitch);
  }
  const scaleNotes = notes.map(note => note && getScaleNote(key, note.step));
  const snaps = getSoundingIndexes(notes)
    .filter(index => !(isRaised && index === leadingIndex))
    .map(index => ({ from: notes[index], to: scaleNotes[index] }))
    .filter(({ from, to }) => from.pitch !== to.pitch);
  return {
    pitches: getPitches(scaleNotes),
    musicaFicta: leadingIndex === -1 || isRaised,
    snaps,
  };
}

/** Keeps the letter of a chromatic note if the scale has that letter a semitone away. */
function respellNote(key, note) {
  const distance = Math.abs(getScaleNote(key, note.step).pitch - note.pitch);
  return distance === 1 && !isPitchInScale(key, note.pitch)
    ? note
    : spellPitch(key, note.pitch);
}

/** The index of a penultimate 7th degree that ficta would raise, or -1. */
function findCadentialSeventhIndex(key, notes) {
  const indexes = getSoundingIndexes(notes).slice(-2);
  if (!MODES[key.mode].hasFicta || indexes.length < 2) {
    return -1;
  }
  const [penultimateIndex, lastIndex] = indexes;
  const isRisingCadence =
    getScaleDegree(key, notes[lastIndex].step) === 1 &&
    (getScaleDegree(key, notes[penultimateIndex].step) === 7 ||
      isRaisedLeadingPitch(key, notes[penultimateIndex].pitch));
  return isRisingCadence ? penultimateIndex : -1;
}
