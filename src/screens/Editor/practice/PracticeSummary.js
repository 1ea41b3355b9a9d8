import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/common/Pill';
import { TONE_ICONS } from '../../../components/common/toneIcons';

/** The status of the student's line as a pill. */
export function PracticeSummary({ practice: { summary } }) {
  return (
    <Pill
      label={summary.label}
      tone={summary.tone}
      icon={TONE_ICONS[summary.tone]}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
});
