import Delete from 'lucide-react-native/icons/delete';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import {
  createKey,
  formatKeyName,
  getMiddleFinal,
  getScaleNote,
} from '../../../music/key';
import { MAX_SLOT_COUNT } from '../../../music/limits';
import { formatLineText } from '../../../music/lineText';
import { NoteField } from './NoteField';
import { useTypeEntry } from './TypeEntryContext';
import { keepFieldFocus } from './keepFieldFocus';

const EXAMPLE_STEP_OFFSETS = [0, 2, 1, 0];

function formatExampleMelody(key) {
  const { step } = getMiddleFinal(key);
  return formatLineText(
    EXAMPLE_STEP_OFFSETS.map(offset => getScaleNote(key, step + offset)),
  );
}

/** The note field with its error and, in Compose, the buttons that add and delete the last slot. */
export function EntryRow({ model: { editor, practice }, isNarrow }) {
  const isPractice = practice !== null;
  const entry = useTypeEntry();
  const { error } = entry;
  const hasSlotButtons = !isPractice && !(isNarrow && entry.isTyping);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <NoteField
          entry={entry}
          label={isPractice ? 'Counter-line notes' : 'Melody notes'}
          placeholder={
            isPractice
              ? 'Type your counter-line'
              : `Type ${formatExampleMelody(createKey(editor.project))}`
          }
        />
        {hasSlotButtons && (
          <SlotButtons
            slotCount={editor.project.melody.length}
            isNarrow={isNarrow}
            dispatchEdit={editor.dispatchEdit}
          />
        )}
      </View>
      {error && (
        <View onPointerDown={keepFieldFocus} style={styles.error}>
          <ThemedText
            role="alert"
            variant="caption"
            color="error"
            style={styles.message}
          >
            {error.message}
          </ThemedText>
          {!entry.isTyping && (
            <Button
              label="Discard"
              aria-label="Discard typed text"
              onPress={entry.discardDraft}
            />
          )}
          {error.suggestedKey && (
            <Button
              label={`Use ${formatKeyName(error.suggestedKey)}`}
              variant="tinted"
              onPress={() => entry.switchKey(error.suggestedKey)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const SlotButtons = memo(function SlotButtons({
  slotCount,
  isNarrow,
  dispatchEdit,
}) {
  const AddButton = isNarrow ? IconButton : Button;
  return (
    <View onPointerDown={keepFieldFocus} style={styles.row}>
      <AddButton
        label="slot"
        aria-label="Add slot"
        icon={Plus}
        disabled={slotCount >= MAX_SLOT_COUNT}
        onPress={() =>
          dispatchEdit({ type: 'insertSlot', slotIndex: slotCount })
        }
      />
      <IconButton
        label="Delete last slot"
        icon={Delete}
        disabled={slotCount === 1}
        onPress={() =>
          dispatchEdit({ type: 'deleteSlot', slotIndex: slotCount - 1 })
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: 6, padding: 8 },
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: 8 },
  error: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    justifyContent: 'flex-end',
    paddingLeft: 8,
  },
  message: { flexBasis: 200, flexGrow: 1, flexShrink: 1 },
});
