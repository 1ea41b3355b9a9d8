import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { usePalette } from '../../../context/AppearanceContext';
import { capitalizeText } from '../../../explain/phrases';
import { createKey, formatKeyName } from '../../../music/key';
import { TOUCH_SIZE } from '../../../theme/metrics';

/** The project's title as a button that renames it. */
export function RenameButton({ title, onPress }) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`Rename ${title}`}
      onPress={onPress}
      style={[styles.button, styles.row]}
    >
      <ThemedText variant="header" numberOfLines={1} style={styles.text}>
        {title}
      </ThemedText>
      <Pencil size={15} color={palette.secondaryText} />
    </Touchable>
  );
}

/** The title over the key and side, as a button that opens the key controls. */
export function KeySummaryButton({ project, onPress }) {
  const palette = usePalette();
  const summary = `${formatKeyName(createKey(project))} · ${capitalizeText(project.position)}`;
  return (
    <Touchable
      aria-label={`${project.title}. Key and tempo: ${summary}`}
      onPress={onPress}
      style={[styles.button, styles.column]}
    >
      <ThemedText variant="header" numberOfLines={1}>
        {project.title}
      </ThemedText>
      <View style={styles.row}>
        <ThemedText
          variant="captionStrong"
          color="accentText"
          numberOfLines={1}
          style={styles.text}
        >
          {summary}
        </ThemedText>
        <ChevronDown size={14} color={palette.accentText} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_SIZE },
  column: { justifyContent: 'center' },
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
