import { StyleSheet, View } from 'react-native';
import { DialCard } from '../dials/DialCard';
import { OptionCard } from '../options/OptionCard';
import { PanelCard } from '../panels/PanelCard';
import { PANELS, isOptionPanel } from '../panels/panelDefinitions';
import { getPanelFooter } from '../panels/panelFooters';
import { PracticeFindings, PracticeStatus } from '../practice/PracticePanel';

/** The cards below the workspace of a portrait tablet. Explain and Browse replace the dials. */
export function CardRow({ model }) {
  const { practice, panel } = model;
  if (practice) {
    return (
      <View style={styles.row}>
        <PanelCard
          model={model}
          title={PANELS.practice.title}
          Content={PracticeStatus}
          Footer={getPanelFooter(model, 'practice')}
        />
        <PanelCard model={model} title="Review" Content={PracticeFindings} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <OptionCard model={model} style={styles.half} />
      <View style={styles.half}>
        {isOptionPanel(panel) ? (
          <PanelCard model={model} {...PANELS[panel]} isClosable />
        ) : (
          <DialCard model={model} style={styles.half} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, height: '27%', minHeight: 240 },
  half: { flex: 1 },
});
