import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Eraser from 'lucide-react-native/icons/eraser';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListMusic from 'lucide-react-native/icons/list-music';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { Menu } from '../../../components/common/Menu';
import { formatPitchName } from '../../../explain/phrases';
import { MAX_SLOT_COUNT } from '../../../music/limits';
import {
  getPitches,
  getSoundingIndexes,
  trimTrailingRests,
} from '../../../music/line';
import { createPinEdit, createUnpinEdit } from '../../../project/pinEdits';

function buildPinItems({ editor, slotIndex, onChoosePin }) {
  const { project, option, isSolving, dispatchEdit } = editor;
  const pinnedIndexes = getSoundingIndexes(project.pinnedPitches ?? []);
  const isPinned = pinnedIndexes.includes(slotIndex);
  const counterPitch = isSolving ? null : option?.pitches[slotIndex];
  return [
    counterPitch &&
      !isPinned && {
        label: `Pin ${formatPitchName(project, counterPitch)} here`,
        icon: Pin,
        onPress: () => dispatchEdit(createPinEdit(slotIndex, counterPitch)),
      },
    (counterPitch || isPinned) && {
      label: 'Choose counter note',
      icon: ListMusic,
      onPress: () => onChoosePin(slotIndex),
    },
    isPinned && {
      label: 'Release pin',
      icon: PinOff,
      onPress: () => dispatchEdit(createUnpinEdit([slotIndex])),
    },
    pinnedIndexes.some(index => index !== slotIndex) && {
      label: 'Release all pins',
      icon: PinOff,
      onPress: () => dispatchEdit(createUnpinEdit(pinnedIndexes)),
    },
  ].filter(Boolean);
}

function buildSlotItems({ editor, slotIndex }) {
  const slotCount = editor.project.melody.length;
  const isFull = slotCount >= MAX_SLOT_COUNT;
  const insertSlotAt = index =>
    editor.dispatchEdit({ type: 'insertSlot', slotIndex: index });
  return [
    {
      label: 'Insert slot before',
      icon: ArrowLeftToLine,
      disabled: isFull,
      onPress: () => insertSlotAt(slotIndex),
    },
    {
      label: 'Insert slot after',
      icon: ArrowRightToLine,
      disabled: isFull,
      onPress: () => insertSlotAt(slotIndex + 1),
    },
    {
      label: `Delete slot ${slotIndex + 1}`,
      icon: Trash,
      isDestructive: true,
      disabled: slotCount === 1,
      onPress: () => editor.dispatchEdit({ type: 'deleteSlot', slotIndex }),
    },
  ];
}

function buildPracticeItems({ editor, practice, slotIndex }) {
  const writtenIndexes = getSoundingIndexes(practice.pitches);
  const eraseSlots = indexes =>
    editor.dispatchEdit({
      type: 'setPracticeNotes',
      slots: indexes.map(index => ({ index, pitch: null })),
    });
  const canHint =
    practice.status !== 'unsolvable' &&
    editor.project.melody[slotIndex].pitch !== null;
  return [
    {
      label: 'Hint for this note',
      icon: Lightbulb,
      disabled: !canHint,
      onPress: () => practice.requestHint(slotIndex),
    },
    {
      label: 'Erase my note',
      icon: Eraser,
      disabled: !writtenIndexes.includes(slotIndex),
      onPress: () => eraseSlots([slotIndex]),
    },
    {
      label: 'Erase my whole line',
      icon: Trash,
      isDestructive: true,
      disabled: writtenIndexes.length === 0,
      onPress: () => eraseSlots(writtenIndexes),
    },
  ];
}

/** The menu of the column `slotIndex`. `practice` is `null` in Compose. */
export function ColumnMenu(props) {
  const { editor, practice, playback, slotIndex, anchorRef, onClose } = props;
  const playItem = {
    label: 'Play from here',
    icon: Play,
    disabled:
      !playback.isAvailable ||
      slotIndex >= trimTrailingRests(getPitches(editor.project.melody)).length,
    onPress: () => playback.play(slotIndex),
  };
  const editItems = practice
    ? buildPracticeItems(props)
    : [...buildPinItems(props), ...buildSlotItems(props)];
  return (
    <Menu
      label={`Slot ${slotIndex + 1}`}
      anchorRef={anchorRef}
      items={[playItem, ...editItems]}
      onClose={onClose}
    />
  );
}
