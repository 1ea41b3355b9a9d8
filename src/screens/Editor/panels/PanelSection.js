import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { useStyles } from '../../../hooks/useStyles';
import { CardHeading } from './CardHeading';

/** One part of a panel, below a divider, with an optional `title` and `caption`. */
export function PanelSection({ title, caption, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.section}>
      {title && (
        <CardHeading title={title} style={styles.heading}>
          {caption && (
            <ThemedText variant="caption" color="secondaryText">
              {caption}
            </ThemedText>
          )}
        </CardHeading>
      )}
      {children}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    section: {
      borderTopColor: palette.border,
      borderTopWidth: 1,
      marginTop: 10,
      paddingTop: 6,
    },
    heading: { paddingBottom: 2, paddingTop: 6 },
  });
}
