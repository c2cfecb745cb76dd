import { Text as NativeText } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { enlarged } from '../libs/textScale';

/** `variant` is a key of the theme's type; `color` a key of its colours or tones. */
export function Text({
  variant = 'body',
  color,
  align,
  heading = false,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { type, colors, tones, largestText } = useTheme();
  const name = color ?? (variant === 'caption' ? 'muted' : 'text');
  const limit = maxFontSizeMultiplier ?? largestText;
  const look = { color: colors[name] ?? tones[name]?.text ?? name, textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      {...(heading && { role: 'heading', 'aria-level': heading === true ? 2 : heading })}
      {...props}
      style={enlarged([type[variant], look, style], limit)}
    />
  );
}
