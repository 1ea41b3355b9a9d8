import { formatCount } from '../../music/formatCount';
import { formatKeyName } from '../../music/key';
import { MAX_SLOT_COUNT } from '../../music/limits';
import { formatNoteName } from '../../music/note';

const CONVERSION_WARNINGS = {
  graceNotes: 'Grace notes skipped',
  cueNotes: 'Cue notes skipped',
  transposition: 'Transposed to sounding pitch',
  microtones: 'Microtones rounded to semitones',
  repeats: 'Repeated sections taken once',
};

function formatExcerptWarning(startIndex, slotCount) {
  if (slotCount <= MAX_SLOT_COUNT) {
    return null;
  }
  const endNumber = startIndex + MAX_SLOT_COUNT;
  const droppedRanges = [
    startIndex > 0 && `before ${startIndex + 1}`,
    endNumber < slotCount && `past ${endNumber}`,
  ];
  return `Notes ${droppedRanges.filter(Boolean).join(' and ')} dropped`;
}

function formatSnapWarning(snaps, key) {
  if (snaps.length === 0) {
    return null;
  }
  const changes = new Set(
    snaps.map(
      ({ from, to }) => `${formatNoteName(from)} to ${formatNoteName(to)}`,
    ),
  );
  return `${formatCount(snaps.length, 'note')} snapped into ${formatKeyName(key)}: ${[...changes].join(', ')}`;
}

function formatRangeWarning(octaveShift) {
  if (octaveShift === 0) {
    return null;
  }
  if (octaveShift === null) {
    return 'Notes outside C2–C7 moved by octaves to fit';
  }
  const direction = octaveShift > 0 ? 'up' : 'down';
  return `Moved ${direction} ${formatCount(Math.abs(octaveShift), 'octave')} to fit C2–C7`;
}

/** One sentence for the user about each way in which the imported melody differs from the file. */
export function listWarnings({
  part,
  hasPercussion,
  startIndex,
  key,
  snaps,
  octaveShift,
}) {
  return [
    'Durations discarded: each note becomes one slot',
    !part.isMonophonic && 'Chords reduced to top note',
    formatExcerptWarning(startIndex, part.melody.length),
    formatSnapWarning(snaps, key),
    formatRangeWarning(octaveShift),
    ...part.conversions.map(conversion => CONVERSION_WARNINGS[conversion]),
    hasPercussion && 'Drums left out',
  ].filter(Boolean);
}
