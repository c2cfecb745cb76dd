import { Platform, Pressable, StyleSheet } from 'react-native';

// A browser presses only buttons with the space bar, though people expect it of every control.
function spaceBarProps({ role, onPress, disabled }) {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return null;
  return {
    onKeyDown(event) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Anything that can be pressed: it has a role, and shows the press. */
export function Touchable({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...spaceBarProps({ role, ...props })}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
