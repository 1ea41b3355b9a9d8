import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled feedback. Its default role is button. */
export function Touchable({ disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
