import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/**
 * An icon tile, a title with an optional `description`, and `children` at the trailing edge.
 * It is a button when given `onPress`. `hasDivider` draws a line above it.
 */
export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  description,
  hasDivider = false,
  children,
  style,
  ...containerProps
}) {
  const styles = useStyles(buildStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.row, hasDivider && styles.divider, style]}
      {...containerProps}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <ThemedText variant="label" color={titleColor}>
          {title}
        </ThemedText>
        {description ? (
          <ThemedText variant="caption" color="secondaryText">
            {description}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </Container>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 12,
      minHeight: 56,
      paddingVertical: 10,
    },
    divider: {
      borderTopColor: palette.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    text: { flex: 1 },
  });
}
