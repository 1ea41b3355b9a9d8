import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { formatOptionPosition } from '../../../explain/describeOptions';
import { formatScore } from '../../../explain/phrases';
import { getModulo } from '../../../music/math';
import { TOUCH_SIZE } from '../../../theme/metrics';

/** "Option n of N" with its score, between arrows that wrap around. Tapping it calls `onBrowse`. */
export function OptionStepper({ editor, onBrowse, style }) {
  const { option, solution, selectOption } = editor;
  const { options, isBudgetExhausted } = solution;
  const selectNeighbor = delta =>
    selectOption(
      options[getModulo(options.indexOf(option) + delta, options.length)],
    );
  const remarks = [
    option.isKept && 'kept',
    isBudgetExhausted && 'best found',
  ].filter(Boolean);
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        label="Previous option"
        icon={ChevronLeft}
        onPress={() => selectNeighbor(-1)}
      />
      <Touchable
        accessibilityHint="Lists all options"
        onPress={onBrowse}
        style={styles.summary}
      >
        <ThemedText variant="header" numberOfLines={1} adjustsFontSizeToFit>
          {formatOptionPosition(option, options)}
        </ThemedText>
        <View style={styles.details}>
          <ThemedText variant="caption" color="secondaryText">
            Score{' '}
            <ThemedText variant="captionStrong">
              {formatScore(option.score)}
            </ThemedText>
          </ThemedText>
          {remarks.map(remark => (
            <ThemedText key={remark} variant="captionStrong" color="warning">
              {remark}
            </ThemedText>
          ))}
        </View>
      </Touchable>
      <IconButton
        label="Next option"
        icon={ChevronRight}
        onPress={() => selectNeighbor(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row' },
  summary: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
  },
  details: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
