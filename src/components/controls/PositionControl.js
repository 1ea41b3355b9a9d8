import { SegmentedControl } from '../common/SegmentedControl';

const POSITION_OPTIONS = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
];

/** Chooses the side of the melody on which the counter-line lies. */
export function PositionControl({ value, onChange }) {
  return (
    <SegmentedControl
      label="Counter-line position"
      options={POSITION_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
