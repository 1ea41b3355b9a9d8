import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Feather from 'lucide-react-native/icons/feather';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { usePalette } from '../../../context/AppearanceContext';
import { TONE_COLORS } from '../../../theme/colorSchemes';
import { RADII } from '../../../theme/metrics';
import { PanelSection } from './PanelSection';

const FINDING_ICONS = {
  success: CircleCheck,
  error: CircleX,
  warning: CircleMinus,
  accent: Feather,
};

/** The findings `items`. A tap selects one in `findings` (see `useFindings`). */
export function FindingList({ items, findings }) {
  const palette = usePalette();
  return (
    <View>
      {items.map(item => {
        const Icon = FINDING_ICONS[item.tone];
        const selectedStyle = item.id === findings.selectedId && {
          backgroundColor: palette.tints[item.tone],
        };
        return (
          <Touchable
            key={item.id}
            accessibilityHint="Highlights its notes"
            onPress={() => findings.toggleFinding(item.id)}
            style={[styles.row, selectedStyle]}
          >
            <View style={styles.icon}>
              <Icon size={18} color={palette[TONE_COLORS[item.tone]]} />
            </View>
            <View style={styles.text}>
              <ThemedText variant="label">{item.title}</ThemedText>
              <ThemedText variant="caption" color="secondaryText">
                {item.detail}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The unscored advice of the explanation in `findings`. */
export function StyleNoteList({ findings }) {
  const { styleNotes } = findings.explanation;
  if (styleNotes.length === 0) {
    return null;
  }
  return (
    <PanelSection title="Style notes" caption="Advice, not scored">
      <FindingList items={styleNotes} findings={findings} />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  row: {
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: -8,
    padding: 8,
  },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
