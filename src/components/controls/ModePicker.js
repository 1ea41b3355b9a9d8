import { MODES, MODE_IDS } from '../../music/modes';
import { SelectButton } from '../common/SelectButton';

const MODE_OPTIONS = MODE_IDS.map(mode => ({
  value: mode,
  label: MODES[mode].label,
  shortLabel: mode === 'ionian' ? 'Major' : undefined,
}));

/** Chooses a mode id. */
export function ModePicker({ value, onChange }) {
  return (
    <SelectButton
      label="Mode"
      options={MODE_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
