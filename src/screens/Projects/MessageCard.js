import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';

/** A centered message that stands in for the rows, with any actions as `children`. */
export function MessageCard({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.text}>
        <ThemedText variant="header" role="heading" style={styles.centered}>
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" style={styles.centered}>
          {message}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 16, paddingVertical: 32 },
  text: { gap: 4 },
  centered: { textAlign: 'center' },
});
