import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { ThemedText } from '../../../components/common/ThemedText';
import { FindingList, StyleNoteList } from '../panels/FindingList';
import { PanelSection } from '../panels/PanelSection';
import { QueryStatus } from '../panels/QueryStatus';
import { PracticeSummary } from './PracticeSummary';
import { RulePrimer } from './RulePrimer';
import { ScoreComparison } from './ScoreComparison';

function getGuidance({ status, pitches }, position) {
  const guidance = {
    unsolvable:
      'This melody has no valid counter-line yet. Finish or fix it in Compose first.',
    broken: 'Tap a rule to see its notes, then redraw them.',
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

/** The status of the student's line, with any hint or correction, or its score once it is valid. */
export function PracticeStatus({ model: { editor, practice } }) {
  const { status, explanation, assistance } = practice;
  return (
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
  );
}

/** The rules that the student's line breaks or meets, its penalties and its style notes. */
export function PracticeFindings({ model: { editor, practice, findings } }) {
  const { violations, penalties, satisfiedRules, isValid } =
    practice.explanation;
  return (
    <View>
      <FindingList
        items={isValid ? penalties : violations}
        findings={findings}
      />
      <FindingList items={satisfiedRules} findings={findings} />
      {!isValid && violations.length === 0 && (
        <RulePrimer position={editor.project.position} />
      )}
      <StyleNoteList findings={findings} />
    </View>
  );
}

/** The status above the findings. */
export function PracticePanel({ model }) {
  return (
    <View>
      <PracticeStatus model={model} />
      <PanelSection>
        <PracticeFindings model={model} />
      </PanelSection>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 8 },
});
