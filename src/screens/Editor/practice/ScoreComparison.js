import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePalette } from '../../../context/AppearanceContext';
import { formatPenaltyCount } from '../../../explain/describeOptions';
import { formatScore } from '../../../explain/phrases';
import { TONE_COLORS } from '../../../theme/colorSchemes';
import { RADII } from '../../../theme/metrics';

/** The student's score and penalties beside those of `bestOption`, which conflicting pins can remove. */
export function ScoreComparison({ explanation, bestOption }) {
  return (
    <View style={styles.row}>
      <ScoreTile title="Your line" tone="success" line={explanation} />
      {bestOption && (
        <ScoreTile title="Option 1" tone="neutral" line={bestOption} />
      )}
    </View>
  );
}

function ScoreTile({ title, tone, line }) {
  const palette = usePalette();
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor: palette.tints[tone] }]}
    >
      <ThemedText variant="overline" color={TONE_COLORS[tone]}>
        {title}
      </ThemedText>
      <ThemedText variant="header">{formatScore(line.score)}</ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {formatPenaltyCount(line.penalties.length)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: { borderRadius: RADII.control, flex: 1, padding: 12 },
});
