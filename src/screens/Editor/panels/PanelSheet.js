import { StyleSheet, useWindowDimensions } from 'react-native';
import { Sheet } from '../../../components/common/Sheet';
import { OptionStepper } from '../options/OptionStepper';
import { PracticeActions } from '../practice/PracticeActions';
import { TransportBar } from '../transport/TransportBar';
import { PANELS } from './panelDefinitions';

/** The rest of the window keeps the grid in view, where the panel's effects show. */
const CONTENT_HEIGHT_RATIO = 0.36;
const MIN_CONTENT_HEIGHT = 220;

/** The open panel of the phone layout, as a sheet. */
export function PanelSheet({ model }) {
  const { height } = useWindowDimensions();
  const { editor, playback, panel, setPanel } = model;
  const { title, Content } = PANELS[panel];
  const footers = {
    explain: (
      <OptionStepper
        editor={editor}
        onBrowse={() => setPanel('browse')}
        style={styles.stepper}
      />
    ),
    browse: <TransportBar playback={playback} />,
    practice: <PracticeActions model={model} />,
  };
  return (
    <Sheet
      title={title}
      footer={footers[panel]}
      maxContentHeight={Math.max(
        height * CONTENT_HEIGHT_RATIO,
        MIN_CONTENT_HEIGHT,
      )}
      isDraggable={panel !== 'dials'}
      isScrimLight
      onClose={() => setPanel(null)}
    >
      <Content model={model} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1 },
});
