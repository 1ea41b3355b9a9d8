import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { ThemedText } from '../../../components/common/ThemedText';
import { FindingList, StyleNoteList } from '../panels/FindingList';
import { QueryStatus } from '../panels/QueryStatus';
import { PracticeSummary } from './PracticeSummary';
import { ScoreComparison } from './ScoreComparison';

function getGuidance({ status, pitches }, position) {
  const guidance = {
    unsolvable:
      'This melody has no valid counter-line yet. Finish or fix it in Compose first.',
    broken: 'Tap a rule to see its notes.',
    valid:
      'Well done: this is correct first-species counterpoint. You can play it and export it.',
    incompletable:
      'Your notes break no rule so far, but no valid line can complete them. A hint shows a note to change.',
    inProgress: pitches.some(Boolean)
      ? 'No rule is broken so far. Keep going.'
      : `Draw or type your own line ${position} the melody. Each rule is checked as you write.`,
  };
  return guidance[status];
}

/** The verdict on the student's line: its status, any hint or correction, and its findings. */
export function PracticePanel({ model: { editor, practice, findings } }) {
  const { status, explanation, assistance } = practice;
  return (
    <View>
      <View style={styles.status}>
        <PracticeSummary practice={practice} />
        {assistance && (
          <QueryStatus
            query={assistance.query}
            pendingLabel="Trying every line…"
          />
        )}
        {assistance?.notice && <Notice {...assistance.notice} />}
        {!assistance && (
          <ThemedText variant="caption" color="secondaryText">
            {getGuidance(practice, editor.project.position)}
          </ThemedText>
        )}
        {status === 'valid' && (
          <ScoreComparison
            explanation={explanation}
            bestOption={editor.solution.options[0]}
          />
        )}
      </View>
      <FindingList items={explanation.violations} findings={findings} />
      {status === 'valid' && (
        <FindingList
          title="Penalties"
          items={explanation.penalties}
          findings={findings}
        />
      )}
      <StyleNoteList findings={findings} />
      <FindingList
        title="Rules"
        items={explanation.satisfiedRules}
        findings={findings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 8 },
});
