import { scaleProgress } from './task';

const NOTES_PER_STEP = 2048;

/**
 * Reduces a part to its top line, with one `null` for each rest region before the last note.
 * @param {import('./score').TimedNote[]} notes At least one, ordered by `start`.
 * @param {import('./score').Timing} timing
 * @returns {import('./task').Task<{ melody: object[], isMonophonic: boolean }>}
 */
export function* extractMelody(notes, timing) {
  const { line, isMonophonic } = yield* scaleProgress(
    selectTopLine(notes, timing),
    0,
    0.5,
  );
  const melody = yield* scaleProgress(insertRests(line, timing), 0.5, 1);
  return { melody, isMonophonic };
}

function* selectTopLine(notes, { isChord, isHeld }) {
  const line = [notes[0]];
  let isMonophonic = true;
  for (let index = 1; index < notes.length; index++) {
    const note = notes[index];
    const topNote = line[line.length - 1];
    if (isChord(topNote, note)) {
      isMonophonic = isMonophonic && note.pitch === topNote.pitch;
      line[line.length - 1] = selectTopNote(topNote, note);
    } else if (isHeld(topNote, note)) {
      isMonophonic = false;
      if (note.pitch >= topNote.pitch) {
        line.push(note);
      }
    } else {
      line.push(note);
    }
    if (index % NOTES_PER_STEP === 0) {
      yield index / notes.length;
    }
  }
  return { line, isMonophonic };
}

/** The higher of two notes, or the longer at a unison. */
function selectTopNote(first, second) {
  const difference = second.pitch - first.pitch || second.end - first.end;
  return difference > 0 ? second : first;
}

function* insertRests(line, { createRestDetector }) {
  const hasRestBetween = createRestDetector(line);
  const melody = [];
  for (let index = 0; index < line.length; index++) {
    if (hasRestBetween(line[index - 1], line[index])) {
      melody.push(null);
    }
    melody.push(line[index]);
    if (index % NOTES_PER_STEP === 0) {
      yield index / line.length;
    }
  }
  return melody;
}
