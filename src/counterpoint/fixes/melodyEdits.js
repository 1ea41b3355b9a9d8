import { getScaleDegree } from '../../music/key';
import { getSoundingIndexes } from '../../music/line';
import { STEPS_PER_OCTAVE } from '../../music/note';
import { insertNotes, moveNote, removeSlots } from './melodyDraft';

/**
 * A possible change to a melody. Edits of lower `cost` are smaller or smoother.
 * @typedef {object} Edit
 * @property {number[]} slotIndexes The added or moved notes in the new melody, or the dropped
 *   notes in the old one.
 * @property {number} cost
 * @property {() => import('./melodyDraft').Draft} getDraft
 */

/**
 * What each function here takes.
 * @typedef {object} EditSource
 * @property {import('../../music/key').Key} key
 * @property {import('./melodyDraft').Draft} draft
 * @property {number[]} faultSlotIndexes
 */

/** Scale steps from an existing note to a moved or added one. */
const STEP_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 14].flatMap(size => [size, -size]);

/** A repeated note is as undesirable as a leap of this many steps. */
const REPEAT_COST = 2.5;

/** Exceeds the 2 that a move of one step can save in intervals, so small moves come first. */
const MOVE_COST_PER_STEP = 3;

/** How many last notes a new two-note ending may replace, in order of preference. */
const REPLACED_NOTE_COUNTS = [2, 3, 4];
const DROPPED_NOTE_COST = 100;

function getNoteIndexes(draft) {
  return getSoundingIndexes(draft.map(slot => slot.step));
}

/** The steps of the last note before `startIndex` and the first from `endIndex`, where present. */
function getNeighbourSteps(draft, startIndex, endIndex) {
  const noteIndexes = getNoteIndexes(draft);
  return [
    ...noteIndexes.filter(index => index < startIndex).slice(-1),
    ...noteIndexes.filter(index => index >= endIndex).slice(0, 1),
  ].map(index => draft[index].step);
}

function getIntervalCost(step, neighbourSteps) {
  return neighbourSteps.reduce(
    (cost, neighbourStep) =>
      cost +
      (step === neighbourStep ? REPEAT_COST : Math.abs(step - neighbourStep)),
    0,
  );
}

/** An octave keeps the note's name, so it counts as a move of one step. */
function getMoveCost(stepOffset) {
  const distance = Math.abs(stepOffset);
  const isOctave = distance % STEPS_PER_OCTAVE === 0;
  return (
    MOVE_COST_PER_STEP * (isOctave ? distance / STEPS_PER_OCTAVE : distance)
  );
}

/** The 2-1 and 7-1 endings on the finals below and above `previousStep`. */
function listEndings(key, previousStep) {
  const lowerFinalStep = previousStep - getScaleDegree(key, previousStep) + 1;
  return [lowerFinalStep, lowerFinalStep + STEPS_PER_OCTAVE].flatMap(
    finalStep =>
      [finalStep + 1, finalStep - 1].map(penultimateStep => ({
        steps: [penultimateStep, finalStep],
        cost: getIntervalCost(penultimateStep, [previousStep]),
      })),
  );
}

/** Drops the repetitions of the last note. @returns {Edit[]} */
export function listRepeatDrops({ draft }) {
  const noteIndexes = getNoteIndexes(draft);
  const lastStep = draft[noteIndexes.at(-1)].step;
  const slotIndexes = [];
  while (
    noteIndexes.length > 1 &&
    draft[noteIndexes.at(-2)].step === lastStep
  ) {
    slotIndexes.unshift(noteIndexes.pop());
  }
  const getDraft = () => removeSlots(draft, slotIndexes);
  return slotIndexes.length > 0 ? [{ slotIndexes, cost: 0, getDraft }] : [];
}

/** Adds one note before or after a note at fault. @returns {Edit[]} */
export function listNoteAdditions({ draft, faultSlotIndexes }) {
  const insertionIndexes = [...faultSlotIndexes, faultSlotIndexes.at(-1) + 1];
  return insertionIndexes.flatMap(slotIndex => {
    const neighbourSteps = getNeighbourSteps(draft, slotIndex, slotIndex);
    return STEP_OFFSETS.map(offset => neighbourSteps.at(-1) + offset).map(
      step => ({
        slotIndexes: [slotIndex],
        cost: getIntervalCost(step, neighbourSteps),
        getDraft: () => insertNotes(draft, slotIndex, [step]),
      }),
    );
  });
}

/** Moves one note at fault. @returns {Edit[]} */
export function listNoteMoves({ draft, faultSlotIndexes }) {
  return faultSlotIndexes.flatMap(slotIndex => {
    const { step } = draft[slotIndex];
    const neighbourSteps = getNeighbourSteps(draft, slotIndex, slotIndex + 1);
    const currentCost = getIntervalCost(step, neighbourSteps);
    return STEP_OFFSETS.map(offset => ({
      slotIndexes: [slotIndex],
      cost:
        getMoveCost(offset) +
        getIntervalCost(step + offset, neighbourSteps) -
        currentCost,
      getDraft: () => moveNote(draft, slotIndex, step + offset),
    }));
  });
}

/** Appends a two-note ending. @returns {Edit[]} */
export function listEndingAdditions({ key, draft }) {
  const lastIndex = getNoteIndexes(draft).at(-1);
  return listEndings(key, draft[lastIndex].step).map(({ steps, cost }) => ({
    slotIndexes: [lastIndex + 1, lastIndex + 2],
    cost,
    getDraft: () => insertNotes(draft, lastIndex + 1, steps),
  }));
}

/** Writes a two-note ending over the last notes, and drops any after it. @returns {Edit[]} */
export function listEndingReplacements({ key, draft }) {
  const noteIndexes = getNoteIndexes(draft);
  const counts = REPLACED_NOTE_COUNTS.filter(
    count => count < noteIndexes.length,
  );
  return counts.flatMap(count => {
    const [previousIndex, penultimateIndex, lastIndex, ...droppedIndexes] =
      noteIndexes.slice(-count - 1);
    const isSingleMove = ({ steps }) =>
      droppedIndexes.length === 0 &&
      (steps[0] === draft[penultimateIndex].step ||
        steps[1] === draft[lastIndex].step);
    const writeEnding = ([penultimateStep, lastStep]) =>
      moveNote(
        moveNote(draft, penultimateIndex, penultimateStep),
        lastIndex,
        lastStep,
      );
    return listEndings(key, draft[previousIndex].step)
      .filter(ending => !isSingleMove(ending))
      .map(({ steps, cost }) => ({
        slotIndexes: [penultimateIndex, lastIndex],
        cost: cost + DROPPED_NOTE_COST * droppedIndexes.length,
        getDraft: () => removeSlots(writeEnding(steps), droppedIndexes),
      }));
  });
}
