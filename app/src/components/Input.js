import { useEffect, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { enlarged } from '../libs/textScale';

/** The frame of every text box and picker, so that they all look alike. */
export const useInputStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    // A card's hairline would not show an empty box in sunlight.
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  pill: {
    borderRadius: radius.xl,
    paddingHorizontal: 18,
    backgroundColor: colors.field,
  },
  quiet: { borderColor: colors.border },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  text: { ...type.input, flex: 1, minWidth: 0, minHeight: size.control - 2, padding: 0, color: colors.text },
  lines: {
    minHeight: 104,
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  endButton: { marginRight: -space.md },
}));

/**
 * On a phone a sheet is drawn through a portal, where a new value arrives one render late. The box would put
 * the old text back meanwhile, which breaks a Korean syllable in the making, so it holds what was typed until then.
 */
function useHeldText({ value, onChangeText }) {
  const [held, setHeld] = useState(null);
  useEffect(() => setHeld(null), [held]);
  if (Platform.OS === 'web' || value === undefined) return null;
  return {
    value: held ?? value,
    onChangeText(text) {
      setHeld(text);
      onChangeText?.(text);
    },
  };
}

/** A bare text box, with an optional `icon` before the text and anything as `end` after it. `quiet` suits one that its icon already marks. */
export function Input({
  icon: Icon,
  end,
  pill,
  quiet,
  invalid,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const styles = useInputStyles();
  const { colors, dark, largestText } = useTheme();
  const [focused, setFocused] = useState(false);
  const heldText = useHeldText(props);
  const track = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <View
      style={[
        styles.frame,
        pill && styles.pill,
        quiet && styles.quiet,
        invalid && styles.invalid,
        focused && styles.focused,
        style,
      ]}
    >
      {Icon && <Icon size={19} color={colors.muted} />}
      <TextInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={largestText}
        aria-invalid={Boolean(invalid)}
        {...props}
        {...heldText}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={enlarged(
          [styles.text, props.multiline && styles.lines, inputStyle],
          props.maxFontSizeMultiplier ?? largestText,
        )}
      />
      {end}
    </View>
  );
}
