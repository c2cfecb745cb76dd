import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { enlarged } from '../../libs/textScale';
import { useInputStyles } from '../Input';

export function MomentInput({ ref, mode = 'date', label, value, onChange, min, max, invalid, disabled }) {
  const styles = useInputStyles();
  const { colors, type, largestText } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, invalid && styles.invalid, focused && styles.focused]}>
      <input
        ref={ref}
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        disabled={disabled}
        min={min || undefined}
        // Without a limit the year box takes six digits.
        max={max || (mode === 'date' ? '9999-12-31' : undefined)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...StyleSheet.flatten(enlarged(type.input, largestText)),
          width: '100%',
          minWidth: 0,
          height: 46,
          padding: 0,
          border: 0,
          background: 'none',
          color: value ? colors.text : colors.muted,
        }}
      />
    </View>
  );
}
