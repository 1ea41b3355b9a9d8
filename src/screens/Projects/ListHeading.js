import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { formatCount } from '../../music/formatCount';
import { StartButtons } from './StartButtons';

/** The page title and the three ways to start. `isSingleRow` fits them all on one line. */
export function ListHeading({
  projectCount,
  isSingleRow,
  onNew,
  onImport,
  onChooseClassic,
}) {
  const countText =
    projectCount > 0
      ? formatCount(projectCount, 'melody', 'melodies')
      : 'Your melodies';
  const classicButton = (
    <Button
      label="Start from a classic melody"
      icon={BookOpen}
      variant="tinted"
      onPress={onChooseClassic}
    />
  );
  return (
    <>
      <View style={styles.row}>
        <View style={styles.titles}>
          <ThemedText variant="pageTitle" role="heading">
            Projects
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {isSingleRow ? `${countText} on this device` : countText}
          </ThemedText>
        </View>
        {isSingleRow && classicButton}
        <StartButtons onImport={onImport} onNew={onNew} />
      </View>
      {!isSingleRow && classicButton}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginBottom: 4,
  },
  titles: { flexGrow: 1 },
});
