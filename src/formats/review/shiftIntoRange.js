import { MAX_PITCH, MIN_PITCH } from '../../music/limits';
import { clamp } from '../../music/math';
import { SEMITONES_PER_OCTAVE } from '../../music/note';

/** The smallest octave shift that brings both pitches into range, or `null` if none does. */
function findOctaveShift(lowestPitch, highestPitch) {
  const minShift = Math.ceil((MIN_PITCH - lowestPitch) / SEMITONES_PER_OCTAVE);
  const maxShift = Math.floor(
    (MAX_PITCH - highestPitch) / SEMITONES_PER_OCTAVE,
  );
  return minShift <= maxShift ? clamp(0, minShift, maxShift) : null;
}

/**
 * Moves a line by whole octaves to within `MIN_PITCH` and `MAX_PITCH`. If it is too wide to move
 * as one, `octaveShift` is `null` and only the pitches outside the range move.
 * @returns {{ pitches: (number | null)[], octaveShift: number | null }}
 */
export function shiftIntoRange(pitches) {
  const soundingPitches = pitches.filter(pitch => pitch !== null);
  const octaveShift = findOctaveShift(
    Math.min(...soundingPitches),
    Math.max(...soundingPitches),
  );
  const shiftPitch = pitch =>
    pitch +
    (octaveShift ?? findOctaveShift(pitch, pitch)) * SEMITONES_PER_OCTAVE;
  return {
    pitches: pitches.map(pitch => (pitch === null ? null : shiftPitch(pitch))),
    octaveShift,
  };
}
