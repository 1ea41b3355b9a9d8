import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';

/** The overline `title` of a card, with `children` at the trailing edge. */
export function CardHeading({ title, children, style }) {
  return (
    <View style={[styles.heading, style]}>
      <ThemedText role="heading" variant="overline" color="secondaryText">
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
