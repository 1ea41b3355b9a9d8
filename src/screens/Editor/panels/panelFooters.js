import { StyleSheet } from 'react-native';
import { OptionStepper } from '../options/OptionStepper';
import { PracticeActions } from '../practice/PracticeActions';
import { TransportBar } from '../transport/TransportBar';

function StepperFooter({ model: { editor, setPanel } }) {
  return (
    <OptionStepper
      editor={editor}
      onBrowse={() => setPanel('browse')}
      style={styles.stepper}
    />
  );
}

function TransportFooter({ model }) {
  return <TransportBar playback={model.playback} />;
}

/** By panel, the controls that it repeats when it covers the phone's option and transport bars. */
export const PANEL_FOOTERS = {
  explain: StepperFooter,
  browse: TransportFooter,
  practice: PracticeActions,
};

const styles = StyleSheet.create({
  stepper: { flex: 1 },
});
