import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { usePalette } from '../../../context/AppearanceContext';
import { formatOptionPosition } from '../../../explain/describeOptions';
import { formatScore } from '../../../explain/phrases';
import { getModulo } from '../../../music/math';
import { TOUCH_SIZE } from '../../../theme/metrics';

/** "Option n of N" with its score, between arrows that wrap around. Tapping it calls `onBrowse`. */
export function OptionStepper({ editor, onBrowse, style }) {
  const palette = usePalette();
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
        disabled={options.length === 1}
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
            {remarks.length === 0 && 'Score '}
            <ThemedText variant="captionStrong">
              {formatScore(option.score)}
            </ThemedText>
          </ThemedText>
          {remarks.map(remark => (
            <ThemedText key={remark} variant="captionStrong" color="warning">
              {remark}
            </ThemedText>
          ))}
          {remarks.length === 0 && (
            <ChevronDown size={12} color={palette.secondaryText} />
          )}
        </View>
      </Touchable>
      <IconButton
        label="Next option"
        icon={ChevronRight}
        disabled={options.length === 1}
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
  details: { alignItems: 'center', flexDirection: 'row', gap: 4 },
});
