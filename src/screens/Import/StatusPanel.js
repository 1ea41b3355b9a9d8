import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';

/** A centered icon and title above `children`, for the states that have no melody to show. */
export function StatusPanel({ icon, tone, title, children }) {
  return (
    <View style={styles.panel}>
      <IconTile icon={icon} tone={tone} size={56} />
      <ThemedText variant="subheader" style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 380,
    paddingVertical: 16,
    width: '100%',
  },
  title: { marginBottom: 4, marginTop: 12, textAlign: 'center' },
});
