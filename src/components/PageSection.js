import { StyleSheet, View } from 'react-native';
import { Card } from './common/Card';
import { ThemedText } from './common/ThemedText';

/** A titled card of rows on a `Page`. */
export function PageSection({ title, children }) {
  return (
    <View style={styles.section}>
      <ThemedText
        variant="overline"
        color="secondaryText"
        role="heading"
        style={styles.title}
      >
        {title}
      </ThemedText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 20 },
  title: { paddingHorizontal: 4 },
  card: { paddingVertical: 4 },
});
