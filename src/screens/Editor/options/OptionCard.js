import BookOpen from 'lucide-react-native/icons/book-open';
import ListMusic from 'lucide-react-native/icons/list-music';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ThemedText } from '../../../components/common/ThemedText';
import { formatSolutionCount } from '../../../explain/describeOptions';
import { CardHeading } from '../panels/CardHeading';
import { FailureHelp } from './FailureHelp';
import { FailureReason } from './FailureReason';
import { OptionRatios } from './OptionRatios';
import { OptionStepper } from './OptionStepper';
import { SolverStatus } from './SolverStatus';

/** The solver's result as a card: the selected option, or the reason and its fixes. */
export function OptionCard({ model, isTall = true, style }) {
  const { displayStatus, solution } = model.editor;
  return (
    <Card isFlush style={style}>
      <ScrollView contentContainerStyle={styles.content}>
        <CardHeading title="Counter-line">
          {displayStatus === 'solved' && !solution.isBudgetExhausted && (
            <ThemedText variant="caption" color="secondaryText">
              {formatSolutionCount(solution.solutionCount)}
            </ThemedText>
          )}
        </CardHeading>
        <OptionCardBody model={model} isTall={isTall} />
      </ScrollView>
    </Card>
  );
}

function OptionCardBody({ model: { editor, setPanel }, isTall }) {
  const { displayStatus, solution, option } = editor;
  if (displayStatus === 'solving' || displayStatus === 'failed') {
    return (
      <>
        <SolverStatus editor={editor} />
        <ThemedText variant="caption" color="secondaryText">
          {displayStatus === 'failed'
            ? 'The search stopped before it finished. Your melody is safe.'
            : 'Discant is ranking every valid line. You can keep editing.'}
        </ThemedText>
      </>
    );
  }
  if (displayStatus !== 'solved') {
    return (
      <>
        <FailureReason editor={editor} isCompact={!isTall} />
        <FailureHelp editor={editor} />
      </>
    );
  }
  return (
    <View style={styles.solved}>
      <OptionStepper editor={editor} onBrowse={() => setPanel('browse')} />
      {isTall && (
        <OptionRatios project={solution.project} pitches={option.pitches} />
      )}
      <View style={styles.buttons}>
        <Button
          label="Browse"
          icon={ListMusic}
          onPress={() => setPanel('browse')}
          style={styles.button}
        />
        <Button
          label="Explain"
          icon={BookOpen}
          variant="tinted"
          onPress={() => setPanel('explain')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, padding: 16 },
  solved: { flexGrow: 1, gap: 10, justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});
