import { createContext, use } from 'react';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looksOf = ({ colors, tones }) => ({
  primary: [colors.button, colors.onButton],
  secondary: [tones.accent.tint, tones.accent.text],
  neutral: [tones.neutral.tint, colors.text],
  danger: [tones.danger.tint, tones.danger.text],
  link: [colors.transparent, colors.accent],
});

/** True in the footer of a wide window, where a button keeps to its own width at the right. */
export const WideFooter = createContext(false);

/** A pill button. `variant`: primary, secondary, neutral, danger or link. `grow` shares a row's width. */
export function Button({
  title,
  variant = 'primary',
  icon: Icon,
  loading,
  compact,
  grow,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [backgroundColor, color] = looksOf(theme)[variant];
  return (
    <Touchable
      label={title}
      aria-busy={Boolean(loading)}
      {...props}
      onPress={() => !loading && onPress?.()}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        use(WideFooter) && !grow && styles.inWideFooter,
        { backgroundColor },
        style,
      ]}
    >
      {loading ? (
        <Spinner color={color} aria-hidden />
      ) : (
        Icon && !theme.largeText && <Icon size={18} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={color} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg },
  grow: { flexGrow: 1, flexShrink: 1 },
  inWideFooter: { alignSelf: 'flex-end', minWidth: 220 },
  title: { flexShrink: 1 },
}));
