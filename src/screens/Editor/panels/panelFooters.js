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

const PANEL_FOOTERS = {
  explain: StepperFooter,
  browse: TransportFooter,
  practice: PracticeActions,
};

/** The component at the foot of `panel`, if any. A valid practice line needs no hint or correction. */
export function getPanelFooter({ practice }, panel) {
  return practice?.status === 'valid' ? null : PANEL_FOOTERS[panel];
}

const styles = StyleSheet.create({
  stepper: { flex: 1 },
});
