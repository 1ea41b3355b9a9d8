import { StyleSheet, View } from 'react-native';
import { DialPair } from '../dials/DialPair';
import { FailureReason } from '../options/FailureReason';
import { FixList } from '../options/FixList';
import { PracticePanel } from '../practice/PracticePanel';
import { BrowsePanel } from './BrowsePanel';
import { ExplainPanel } from './ExplainPanel';

function FixPanel({ model: { editor } }) {
  return (
    <View style={styles.fixes}>
      <FailureReason editor={editor} />
      <FixList editor={editor} />
    </View>
  );
}

/** The title and content of each panel. Tablets show a panel in a card, and phones in a sheet. */
export const PANELS = {
  explain: { title: 'Why this line works', Content: ExplainPanel },
  browse: { title: 'Browse options', Content: BrowsePanel },
  dials: { title: 'Character', Content: DialPair },
  fixes: { title: 'Suggested fixes', Content: FixPanel },
  practice: { title: 'Your counter-line', Content: PracticePanel },
};

/** Whether `panel` is one that tablets open in a card. The others are always on screen there. */
export function isOptionPanel(panel) {
  return panel === 'explain' || panel === 'browse';
}

const styles = StyleSheet.create({
  fixes: { gap: 12 },
});
