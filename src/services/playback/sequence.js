import { BEATS_PER_SLOT } from '../../music/duration';
import {
  getSoundingIndexes,
  resizeLine,
  trimTrailingRests,
} from '../../music/line';

/**
 * What the scheduler plays.
 * @typedef {object} Sequence
 * @property {{ voice: 'melody' | 'counter', pitch: number }[][]} slots The audible notes of each slot.
 * @property {number} slotSeconds
 * @property {'piano' | 'organ'} sound
 * @property {boolean} isLooping
 * @property {boolean} hasCounterLine
 */

const SECONDS_PER_MINUTE = 60;

const VOICES_BY_SOLO = {
  melody: ['melody'],
  both: ['melody', 'counter'],
  counter: ['counter'],
};

/**
 * Builds the sequence of two lines of sounding pitches. The melody determines the length and the
 * rests, and plays alone, whatever `solo` is, if `counterPitches` is null or has no notes.
 * @returns {Sequence}
 */
export function buildSequence({
  melodyPitches,
  counterPitches,
  tempoBpm,
  notationValue,
  sound,
  solo,
  isLooping,
}) {
  const melody = trimTrailingRests(melodyPitches);
  const counter = resizeLine(counterPitches ?? [], melody.length);
  const lines = { melody, counter };
  const hasCounterLine = getSoundingIndexes(counter).length > 0;
  const voices = VOICES_BY_SOLO[hasCounterLine ? solo : 'melody'];

  function getSlotNotes(slotIndex) {
    return voices
      .map(voice => ({ voice, pitch: lines[voice][slotIndex] }))
      .filter(note => note.pitch !== null);
  }

  return {
    slots: melody.map((pitch, slotIndex) =>
      pitch === null ? [] : getSlotNotes(slotIndex),
    ),
    slotSeconds:
      (BEATS_PER_SLOT[notationValue] * SECONDS_PER_MINUTE) / tempoBpm,
    sound,
    isLooping,
    hasCounterLine,
  };
}
