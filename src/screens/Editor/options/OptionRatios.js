import { memo } from 'react';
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
export const OptionRatios = memo(function OptionRatios({ project, pitches }) {
  const { ratios } = analyzeLine(project, pitches);
  return (
    <View style={styles.ratios}>
      {Object.entries(RATIO_LABELS).map(([ratioName, label]) => (
        <View key={ratioName} style={styles.row}>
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
            ratio={ratios[ratioName]}
            color="counterOutline"
            style={styles.bar}
          />
          <ThemedText
            aria-hidden
            variant="captionStrong"
            style={styles.percentage}
          >
            {formatPercentage(ratios[ratioName])}
          </ThemedText>
        </View>
      ))}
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
