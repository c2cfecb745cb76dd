import { Platform, View } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Dot } from './Dot';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PRESSED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** A filter or quick choice. `tone` or `dotColor` adds a dot; `endIcon` suits a chevron or a cross. */
export function Chip({
  label,
  selected,
  tone,
  dotColor,
  icon: Icon,
  endIcon: EndIcon,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = selected ? colors.onActivePill : colors.text;
  return (
    <Touchable {...{ [PRESSED]: selected }} {...props} onPress={() => onPress?.()} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected, style]}>
        {Boolean(tone || dotColor) && <Dot tone={tone} color={dotColor} />}
        {Icon && <Icon size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {EndIcon && <EndIcon size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadows }) => ({
  target: { minHeight: size.target, maxWidth: 320, paddingVertical: space.xs, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colors.activePill, borderColor: colors.brand },
  label: { fontSize: 13, flexShrink: 1 },
}));
