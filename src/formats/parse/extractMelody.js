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
  // A stack of the notes of `line` that may still sound, with the highest on top.
  const heldNotes = [notes[0]];
  let isMonophonic = true;
  for (let index = 1; index < notes.length; index++) {
    const note = notes[index];
    const previous = line[line.length - 1];
    if (isChord(previous, note)) {
      isMonophonic = isMonophonic && note.pitch === previous.pitch;
      if (isAbove(note, previous)) {
        line[line.length - 1] = note;
        heldNotes.splice(-1, 1, note);
      }
    } else {
      while (heldNotes.length > 0 && !isHeld(heldNotes.at(-1), note)) {
        heldNotes.pop();
      }
      const heldNote = heldNotes.at(-1);
      isMonophonic = isMonophonic && !heldNote;
      if (!heldNote || isAbove(note, heldNote)) {
        line.push(note);
        heldNotes.push(note);
      }
    }
    if (index % NOTES_PER_STEP === 0) {
      yield index / notes.length;
    }
  }
  return { line, isMonophonic };
}

/** Whether `note` is higher than `other`, or ends later at a unison. */
function isAbove(note, other) {
  return (note.pitch - other.pitch || note.end - other.end) > 0;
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
