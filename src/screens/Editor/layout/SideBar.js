import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { EntryRow } from '../entry/EntryRow';
import { FailureHelp } from '../options/FailureHelp';
import { OptionRatios } from '../options/OptionRatios';
import { PanelCard } from '../panels/PanelCard';
import { PANELS } from '../panels/panelDefinitions';
import { getPanelFooter } from '../panels/panelFooters';
import { PracticeFindings } from '../practice/PracticePanel';
import { TransportBar } from '../transport/TransportBar';
import { ResultBar } from './ResultBar';

/**
 * The field, option bar and transport beside the workspace, which gives a phone on its side the
 * most rows. A panel replaces them, because a sheet would cover the grid.
 */
export function SideBar({ model, isKeyboardUp }) {
  const { panel, playback } = model;
  if (panel) {
    return (
      <View style={styles.sideBar}>
        <PanelCard
          model={model}
          {...PANELS[panel]}
          Footer={getPanelFooter(model, panel)}
          isClosable
        />
      </View>
    );
  }
  return (
    <View style={styles.sideBar}>
      <Card isFlush>
        <EntryRow model={model} isNarrow />
      </Card>
      {!isKeyboardUp && (
        <Card isFlush style={styles.controls}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
            <ResultDetails model={model} />
          </ScrollView>
          <ResultBar model={model} />
          <TransportBar playback={playback} />
        </Card>
      )}
    </View>
  );
}

function ResultDetails({ model }) {
  const { editor, practice } = model;
  if (practice) {
    return <PracticeFindings model={model} />;
  }
  switch (editor.displayStatus) {
    case 'solved':
      return (
        <OptionRatios
          project={editor.solution.project}
          pitches={editor.option.pitches}
        />
      );
    case 'tooShort':
    case 'noSolution':
      return <FailureHelp editor={editor} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  sideBar: { gap: 8, width: 344 },
  controls: { flex: 1, gap: 8, padding: 8 },
  details: { flexGrow: 1, paddingHorizontal: 8 },
});
