import { Platform } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

// A mouse that rests on the icon gets its name. react-native-web passes no `title` on.
const tooltip = (title) => Platform.OS === 'web' && { ref: (node) => node?.setAttribute('title', title) };

/** An icon with a spoken `label`. `floating` makes it a round button over a picture; `active` tints it. */
export function IconButton({
  icon: Icon,
  color = 'text',
  size = 22,
  floating,
  active,
  badge,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...tooltip(props.label)}
      {...props}
      onPress={() => onPress?.()}
      style={[styles.button, floating && styles.floating, active && styles.active, style]}
    >
      <Icon size={size} color={active ? colors.onActivePill : (colors[color] ?? color)} />
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, shadows }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  active: { backgroundColor: colors.activePill },
  badge: { position: 'absolute', top: 3, right: 1 },
}));
