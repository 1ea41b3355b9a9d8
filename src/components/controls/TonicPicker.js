import { createKey, formatTonicName } from '../../music/key';
import { TONICS } from '../../music/modes';
import { SelectButton } from '../common/SelectButton';

/** Chooses a tonic pitch class, spelled as in `mode`. */
export function TonicPicker({ mode, value, onChange }) {
  const options = TONICS.map(tonic => ({
    value: tonic,
    label: formatTonicName(createKey({ tonic, mode })),
  }));
  return (
    <SelectButton
      label="Tonic"
      options={options}
      columnCount={4}
      value={value}
      onChange={onChange}
    />
  );
}
