import { SegmentedControl } from '../../../components/common/SegmentedControl';

const SOLO_OPTIONS = [
  { value: 'melody', label: 'Melody' },
  { value: 'both', label: 'Both' },
  { value: 'counter', label: 'Counter' },
];

/** Selects the audible voices. */
export function SoloControl({ playback, style }) {
  return (
    <SegmentedControl
      isStretched
      label="Voices to play"
      options={SOLO_OPTIONS}
      value={playback.solo}
      onChange={playback.setSolo}
      style={style}
    />
  );
}
