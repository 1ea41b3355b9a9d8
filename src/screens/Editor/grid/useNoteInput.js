import { useDependencies } from '../../../context/DependenciesContext';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getCounterNote, getMelodyNotes } from '../../../music/ficta';
import { createKey, getMiddleFinal, getScaleNote } from '../../../music/key';
import { isPitchInRange } from '../../../music/limits';

const STEP_DELTAS = { increment: 1, decrement: -1, activate: 0 };

/**
 * Turns taps, strokes and accessibility actions on the grid into edits of the melody, or of the
 * student's line if `isPractice`. Each drawn note ticks and sounds.
 */
export function useNoteInput({
  voices,
  isPractice,
  dispatchEdit,
  previewPitch,
}) {
  const { haptics } = useDependencies();
  const { projectFields, melodyNotes, counterNotes } = voices;
  const editedNotes = isPractice ? counterNotes : melodyNotes;

  function getCellNote({ slotIndex, step }) {
    return isPractice
      ? getCounterNote(projectFields, slotIndex, step)
      : getScaleNote(createKey(projectFields), step);
  }

  function writeSlots(slots, groupId) {
    haptics.playTick();
    dispatchEdit({
      type: isPractice ? 'setPracticeNotes' : 'setMelodyNotes',
      source: 'grid',
      slots,
      groupId,
    });
  }

  /** The pitch of a new melody slot once ficta applies. */
  function getSoundingMelodyPitch(slot) {
    const melody = projectFields.melody.map(existingSlot =>
      existingSlot.index === slot.index ? slot : existingSlot,
    );
    return getMelodyNotes({ ...projectFields, melody })[slot.index].pitch;
  }

  function drawCells(cells, groupId) {
    const slots = cells
      .map(cell => ({ index: cell.slotIndex, pitch: getCellNote(cell).pitch }))
      .filter(
        slot =>
          isPitchInRange(slot.pitch) &&
          (!isPractice || melodyNotes[slot.index] !== null),
      );
    if (slots.length > 0) {
      writeSlots(slots, groupId);
      previewPitch(
        isPractice ? slots.at(-1).pitch : getSoundingMelodyPitch(slots.at(-1)),
      );
    }
  }

  function clearSlot(index) {
    writeSlots([{ index, pitch: null }]);
  }

  function toggleCell(cell) {
    if (editedNotes[cell.slotIndex]?.step === cell.step) {
      clearSlot(cell.slotIndex);
    } else {
      drawCells([cell]);
    }
  }

  /** The first adjustment of an empty column starts it from the nearest earlier note. */
  const adjustColumn = useStableCallback((slotIndex, actionName) => {
    if (actionName === 'clear') {
      clearSlot(slotIndex);
      return;
    }
    const note = editedNotes[slotIndex];
    const startNote =
      editedNotes.slice(0, slotIndex).filter(Boolean).at(-1) ??
      melodyNotes[slotIndex] ??
      getMiddleFinal(createKey(projectFields));
    drawCells([
      {
        slotIndex,
        step: note ? note.step + STEP_DELTAS[actionName] : startNote.step,
      },
    ]);
  });

  return { editedNotes, getCellNote, drawCells, toggleCell, adjustColumn };
}
