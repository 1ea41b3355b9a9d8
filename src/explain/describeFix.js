import { getMelodyNotes } from '../music/ficta';
import { formatCount } from '../music/formatCount';
import { createKey, formatKeyName, formatTonicName } from '../music/key';
import { getPitches, getSoundingIndexes } from '../music/line';
import { formatNoteName } from '../music/note';
import { formatSlots } from './phrases';

const KEEPS_EVERY_NOTE = 'Keeps every note you wrote';

function describeChange(project, { fixType, slotIndexes, changes }) {
  const fixedProject = { ...project, ...changes };
  const key = createKey(fixedProject);
  const oldNotes = getMelodyNotes(project);
  const newNotes = getMelodyNotes(fixedProject);
  const [firstIndex] = slotIndexes;
  const formatNewNotes = () =>
    slotIndexes.map(index => formatNoteName(newNotes[index])).join('–');
  const followingCount = getSoundingIndexes(oldNotes.slice(firstIndex)).length;

  switch (fixType) {
    case 'changeKey':
      return {
        title: `Switch to ${formatKeyName(key)}`,
        detail: `The same notes, with ${formatTonicName(key)} as the final`,
      };
    case 'switchPosition':
      return {
        title: `Write the line ${changes.position}`,
        detail: KEEPS_EVERY_NOTE,
      };
    case 'toggleFicta':
      return {
        title: `Turn musica ficta ${changes.musicaFicta ? 'on' : 'off'}`,
        detail: 'Changes only the leading note',
      };
    case 'dropRepeatedFinal':
      return {
        title: `Drop the repeated ${formatNoteName(oldNotes[firstIndex])}`,
        detail: `Removes ${formatSlots(slotIndexes)}`,
      };
    case 'addNote':
      return {
        title: `Add ${formatNewNotes()} ${followingCount === 0 ? 'at the end' : `before ${formatSlots(slotIndexes)}`}`,
        detail: KEEPS_EVERY_NOTE,
      };
    case 'moveNote':
      return {
        title: `Change ${formatSlots(slotIndexes)} to ${formatNewNotes()}`,
        detail: `Instead of ${formatNoteName(oldNotes[firstIndex])}`,
      };
    case 'addEnding':
      return {
        title: `Add the ending ${formatNewNotes()}`,
        detail: KEEPS_EVERY_NOTE,
      };
    case 'replaceEnding':
      return {
        title: `End with ${formatNewNotes()}`,
        detail: `Replaces the last ${formatCount(followingCount, 'note')}`,
      };
    case 'releasePins':
      return {
        title: `Release ${formatCount(slotIndexes.length, 'pin')}`,
        detail: `Frees ${formatSlots(slotIndexes)}`,
      };
    default:
      throw new Error(`Unknown fixType "${fixType}".`);
  }
}

/** The melody note that ficta raises after a fix and did not raise before it, if any. */
function findNewlyRaisedNote(project, { slotIndexes, changes }) {
  const fixedProject = { ...project, ...changes };
  const oldPitches = getPitches(getMelodyNotes(project));
  return getMelodyNotes(fixedProject).find(
    (note, index) =>
      note &&
      !slotIndexes.includes(index) &&
      !oldPitches.includes(note.pitch) &&
      note.pitch !== fixedProject.melody[index].pitch,
  );
}

/** The `{ title, detail }` of a fix that `suggestFixes` found for `project`, with its side effects. */
export function describeFix(project, fix) {
  const { title, detail } = describeChange(project, fix);
  const raisedNote = findNewlyRaisedNote(project, fix);
  const sentences = [
    detail,
    raisedNote && `Ficta gives ${formatNoteName(raisedNote)} at the cadence`,
    fix.releasedPinIndexes && `Unpins ${formatSlots(fix.releasedPinIndexes)}`,
  ];
  return { title, detail: sentences.filter(Boolean).join('. ') };
}
