import { SOUND_LABELS } from '../../../constants/soundLabels';
import { formatCount } from '../../../music/formatCount';

/**
 * The two lines of the transport's status.
 * @param {import('../../../hooks/usePlayback').Playback} playback
 * @param {number | null} slotIndex The sounding slot.
 * @returns {{ title: string, detail: string }}
 */
export function describePlayback(
  { isAvailable, isPlaying, sequence },
  slotIndex,
) {
  const slotCount = sequence.slots.length;
  if (!isAvailable) {
    return { title: 'Sound unavailable', detail: 'You can keep editing' };
  }
  if (slotCount === 0) {
    return { title: 'Nothing to play', detail: 'Add a note first' };
  }
  const soundLabel = SOUND_LABELS[sequence.sound];
  const totalSeconds = Math.round(slotCount * sequence.slotSeconds);
  const detail = sequence.hasCounterLine
    ? `${soundLabel} · ${formatCount(totalSeconds, 'second')}`
    : `${soundLabel} · melody only`;
  if (slotIndex === null) {
    return { title: isPlaying ? 'Starting…' : 'Ready to play', detail };
  }
  // The sounding slot outlasts an edit that deletes it.
  const noteNumber = Math.min(slotIndex + 1, slotCount);
  return { title: `Note ${noteNumber} of ${slotCount}`, detail };
}
