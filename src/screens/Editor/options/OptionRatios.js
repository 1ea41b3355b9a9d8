import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ThemedText } from '../../../components/common/ThemedText';
import { analyzeLine } from '../../../counterpoint/analyzeLine';
import { formatPercentage } from '../../../explain/phrases';

const RATIO_LABELS = {
  imperfectRatio: '3rds and 6ths',
  contraryObliqueRatio: 'Contrary or oblique',
  stepRatio: 'Stepwise',
};

/** The three shares of a line that its score is made of. */
export function OptionRatios({ project, pitches }) {
  const { ratios } = useMemo(
    () => analyzeLine(project, pitches),
    [project, pitches],
  );
  return (
    <View style={styles.ratios}>
      {Object.entries(RATIO_LABELS).map(([ratioName, label]) => (
        <RatioRow key={ratioName} label={label} ratio={ratios[ratioName]} />
      ))}
    </View>
  );
}

const RatioRow = memo(function RatioRow({ label, ratio }) {
  return (
    <View style={styles.row}>
      <ThemedText
        aria-hidden
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
      <ProgressBar
        label={label}
        ratio={ratio}
        color="counterOutline"
        style={styles.bar}
      />
      <ThemedText aria-hidden variant="captionStrong" style={styles.percentage}>
        {formatPercentage(ratio)}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  ratios: { flexGrow: 1, gap: 4, justifyContent: 'space-evenly' },
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  label: { minWidth: '45%' },
  bar: { flex: 1 },
  percentage: { minWidth: 36, textAlign: 'right' },
});
