import { getFictaNote } from '../music/ficta';
import {
  createKey,
  formatKeyName,
  formatTonicName,
  getMiddleFinal,
  getScaleNote,
} from '../music/key';
import { MODES } from '../music/modes';
import { formatPitchClassName } from '../music/note';

/** What musica ficta does in the key of `{ tonic, mode }`, or why it does nothing there. */
export function describeFicta(keyFields) {
  const key = createKey(keyFields);
  if (!MODES[key.mode].hasFicta) {
    return `${formatKeyName(key)} already has a semitone next to its final, so there is no note to raise.`;
  }
  const leadingStep = getMiddleFinal(key).step - 1;
  const [scaleName, raisedName] = [
    getScaleNote(key, leadingStep),
    getFictaNote(key, leadingStep),
  ].map(formatPitchClassName);
  return `Raises ${scaleName} to ${raisedName} at the cadence, so that it leads up to ${formatTonicName(key)}.`;
}
