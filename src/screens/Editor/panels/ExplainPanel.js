import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { ThemedText } from '../../../components/common/ThemedText';
import { formatPenaltyCount } from '../../../explain/describeOptions';
import { formatScore } from '../../../explain/phrases';
import { FindingList, StyleNoteList } from './FindingList';
import { PanelSection } from './PanelSection';

/** Why the selected option is valid, what it is penalized for, and how its score adds up. */
export function ExplainPanel({ model: { findings } }) {
  const { satisfiedRules, penalties, scoreTerms, score } = findings.explanation;
  return (
    <View>
      <View style={styles.pills}>
        <Pill label={`All ${satisfiedRules.length} rules met`} tone="success" />
        <Pill
          label={formatPenaltyCount(penalties.length)}
          tone={penalties.length === 0 ? 'success' : 'warning'}
        />
      </View>
      <PanelSection>
        <FindingList
          items={[...penalties, ...satisfiedRules]}
          findings={findings}
        />
      </PanelSection>
      <StyleNoteList findings={findings} />
      <PanelSection title="How the score adds up">
        {scoreTerms.map(({ title, detail, amount }) => (
          <ListRow
            key={title}
            title={title}
            description={detail}
            style={styles.term}
          >
            <ThemedText variant="label">{amount}</ThemedText>
          </ListRow>
        ))}
        <ListRow
          title="Total"
          description="The score ranks lines for your dials. It is not a grade: every option is correct."
          hasDivider
        >
          <ThemedText variant="subheader">{formatScore(score)}</ThemedText>
        </ListRow>
      </PanelSection>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  term: { alignItems: 'flex-start', paddingVertical: 8 },
});
