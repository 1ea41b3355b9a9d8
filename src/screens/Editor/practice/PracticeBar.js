import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { formatScore } from '../../../explain/phrases';
import { PracticeSummary } from './PracticeSummary';

function getHeadline({ status, assistance, explanation }) {
  if (assistance?.notice) {
    return assistance.notice.title;
  }
  if (status === 'valid') {
    return `Score ${formatScore(explanation.score)}`;
  }
  return (
    explanation.violations[0]?.title ??
    (status === 'inProgress'
      ? 'Draw or type your own line'
      : 'Review says what to do')
  );
}

/** The status of the student's line in one row, for the phone layout. */
export function PracticeBar({ model: { practice, setPanel } }) {
  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <PracticeSummary practice={practice} />
        <ThemedText variant="caption" color="secondaryText" numberOfLines={1}>
          {getHeadline(practice)}
        </ThemedText>
      </View>
      <IconButton
        label="Hint"
        icon={Lightbulb}
        disabled={['unsolvable', 'valid'].includes(practice.status)}
        onPress={() => practice.requestHint()}
      />
      <Button
        label="Review"
        icon={ListChecks}
        variant="tinted"
        onPress={() => setPanel('practice')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  status: { flex: 1, gap: 2 },
});
