import { SegmentedControl } from '../../../components/common/SegmentedControl';

const ACTIVITY_OPTIONS = [
  { value: false, label: 'Compose' },
  { value: true, label: 'Practice' },
];

/** Switches between the generated counter-line and the student's own. */
export function ActivitySwitch({ model, isOnScreen }) {
  return (
    <SegmentedControl
      label="Activity"
      options={ACTIVITY_OPTIONS}
      value={model.practice !== null}
      onChange={model.setIsPractice}
      isOnScreen={isOnScreen}
    />
  );
}
