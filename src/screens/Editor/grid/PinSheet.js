import Music from 'lucide-react-native/icons/music';
import Pin from 'lucide-react-native/icons/pin';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Pill } from '../../../components/common/Pill';
import { Sheet } from '../../../components/common/Sheet';
import { useDependencies } from '../../../context/DependenciesContext';
import { capitalizeText } from '../../../explain/phrases';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { getMelodyNotes, spellLine } from '../../../music/ficta';
import { formatIntervalName } from '../../../music/interval';
import { resizeLine } from '../../../music/line';
import { formatNoteName } from '../../../music/note';
import { createPinEdit } from '../../../project/pinEdits';
import { QueryStatus } from '../panels/QueryStatus';

/** Lists the counter notes of slot `slotIndex` through which a valid line passes, and pins one. */
export function PinSheet({ editor, slotIndex, onClose }) {
  const { solver } = useDependencies();
  const { project, option, solveKey, dispatchEdit } = editor;
  const melodyNote = getMelodyNotes(project)[slotIndex];
  const pinnedPitches = resizeLine(
    project.pinnedPitches ?? [],
    project.melody.length,
  );
  const query = useAsyncQuery(solveKey, () =>
    solver.findViablePitches(project, pinnedPitches, slotIndex),
  );
  const notes = spellLine(project, query.value ?? []).sort(
    (first, second) => second.pitch - first.pitch,
  );

  function pinPitch(pitch) {
    dispatchEdit(createPinEdit(slotIndex, pitch));
    onClose();
  }

  return (
    <Sheet
      title={`Counter note ${slotIndex + 1}`}
      subtitle="Pin a note, and every option will pass through it."
      onClose={onClose}
    >
      <QueryStatus query={query} pendingLabel="Finding the notes that fit…" />
      {query.value?.length === 0 && (
        <Notice
          tone="warning"
          message="No valid line passes through this slot. Release the other pins or change the melody."
        />
      )}
      {notes.map((note, index) => {
        const isCurrent = note.pitch === option?.pitches[slotIndex];
        return (
          <ListRow
            key={note.pitch}
            icon={note.pitch === pinnedPitches[slotIndex] ? Pin : Music}
            tone={isCurrent ? 'accent' : 'neutral'}
            title={formatNoteName(note)}
            description={`${capitalizeText(formatIntervalName(melodyNote, note))} with ${formatNoteName(melodyNote)}`}
            hasDivider={index > 0}
            onPress={() => pinPitch(note.pitch)}
          >
            {isCurrent && <Pill label="Current" tone="accent" />}
          </ListRow>
        );
      })}
    </Sheet>
  );
}
