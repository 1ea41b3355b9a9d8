import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { DialCard } from '../dials/DialCard';
import { OptionCard } from '../options/OptionCard';
import { OptionStepper } from '../options/OptionStepper';
import { PanelCard } from '../panels/PanelCard';
import { PANELS, isOptionPanel } from '../panels/panelDefinitions';
import { getPanelFooter } from '../panels/panelFooters';
import { ActivitySwitch } from '../practice/ActivitySwitch';
import { TransportBar } from '../transport/TransportBar';
import { TransportCard } from '../transport/TransportCard';

/**
 * The controls beside the workspace of a wide window. Explain, Browse and Practice take over its
 * middle. With the keyboard up it keeps only the result.
 */
export function SidePanel({ model, layout, isKeyboardUp }) {
  const isTall = layout.hasTallOptionCard;
  return (
    <View style={[styles.panel, isTall && styles.tallPanel]}>
      {!isKeyboardUp && <ActivitySwitch model={model} isOnScreen />}
      <SidePanelCards model={model} isTall={isTall} hasDials={!isKeyboardUp} />
      {!isKeyboardUp && (
        <Transport
          playback={model.playback}
          isCompact={!layout.hasTransportCard || model.panel !== null}
        />
      )}
    </View>
  );
}

function SidePanelCards({ model, isTall, hasDials }) {
  const { editor, practice, panel, setPanel } = model;
  if (practice) {
    return (
      <PanelCard
        model={model}
        {...PANELS.practice}
        Footer={getPanelFooter(model, 'practice')}
      />
    );
  }
  if (isOptionPanel(panel)) {
    return (
      <>
        <Card style={styles.compactCard}>
          <OptionStepper editor={editor} onBrowse={() => setPanel('browse')} />
        </Card>
        <PanelCard model={model} {...PANELS[panel]} isClosable />
      </>
    );
  }
  return (
    <>
      <OptionCard model={model} isTall={isTall} style={styles.optionCard} />
      {hasDials && <DialCard model={model} style={styles.dialCard} />}
    </>
  );
}

function Transport({ playback, isCompact }) {
  if (!isCompact) {
    return <TransportCard playback={playback} />;
  }
  return (
    <Card style={styles.compactCard}>
      <TransportBar playback={playback} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, width: 336 },
  tallPanel: { gap: 12 },
  compactCard: { padding: 8 },
  optionCard: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  dialCard: { flexGrow: 2 },
});
