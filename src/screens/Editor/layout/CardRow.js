import { StyleSheet, View } from 'react-native';
import { DialCard } from '../dials/DialCard';
import { OptionCard } from '../options/OptionCard';
import { PanelCard } from '../panels/PanelCard';
import { isOptionPanel } from '../panels/panelDefinitions';

/** The cards below the workspace of a portrait tablet. Explain and Browse replace the dials. */
export function CardRow({ model }) {
  const { practice, panel } = model;
  if (practice) {
    return (
      <View style={styles.row}>
        <PanelCard model={model} panel="practice" />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <OptionCard model={model} style={styles.half} />
      <View style={styles.half}>
        {isOptionPanel(panel) ? (
          <PanelCard model={model} panel={panel} />
        ) : (
          <DialCard model={model} style={styles.half} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, height: '26%', minHeight: 240 },
  half: { flex: 1 },
});
