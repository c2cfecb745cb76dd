import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { danger: CircleAlert, warning: TriangleAlert, success: CircleCheck };

/** A tinted message in the page, with an optional `action: {label, onPress}`. */
export function Banner({ tone = 'info', icon, title, message, action, children, style }) {
  const styles = useStyles();
  const { tones, largeText } = useTheme();
  const { text, tint } = tones[tone];
  const Icon = icon ?? ICONS[tone] ?? Info;
  const link = action && (
    <Touchable onPress={() => action.onPress()} style={styles.action}>
      <Text variant="label" color={text} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tint }, style]}
    >
      <Icon size={20} color={text} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="strong" color={text}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="label" color={text} style={styles.message}>
            {message}
          </Text>
        )}
        {children}
        {largeText && link}
      </View>
      {!largeText && link}
    </View>
  );
}

const useStyles = makeStyles(({ largeText, space, radius, size }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.md, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
  message: { fontWeight: '400' },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
    ...(largeText ? { alignSelf: 'flex-start' } : { maxWidth: '40%', marginVertical: -10 }),
  },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline', textAlign: 'right' },
}));
