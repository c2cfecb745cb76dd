import { ChevronRight } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { IconTint } from './IconTint';
import { Text } from './Text';
import { TickMark } from './TickBox';
import { TitleLine } from './TitleLine';
import { Touchable } from './Touchable';

/**
 * A line of a list or menu: `icon` or `start`, `title`, `subtitle`, then `value`, `status`, `badge` or `end`.
 * With `longSubtitle`, or large text, the value and status move up beside the title and leave it the whole width.
 * `checked` makes the whole row a tick box. Controls of their own go in `before` and `after`,
 * which stand outside the pressable part.
 */
export function Row({
  icon,
  tone,
  start,
  title,
  subtitle,
  longSubtitle,
  value,
  status,
  badge,
  end,
  before,
  after,
  checked,
  danger,
  onPress,
  chevron = Boolean(onPress) && checked === undefined && !end && !status && !after,
  children,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors, largeText } = useTheme();
  const Frame = onPress ? Touchable : View;
  const tick = checked !== undefined && { role: 'checkbox', 'aria-checked': checked };
  const name = (
    <Text variant="strong" color={danger ? 'danger' : 'text'} style={styles.title}>
      {title}
    </Text>
  );
  const marks = (value != null || status) && (
    <>
      {value != null && (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {status}
    </>
  );
  const marksInTitle = marks && (largeText || longSubtitle);
  const row = (
    <Frame
      {...tick}
      {...(onPress && { onPress: () => onPress() })}
      {...props}
      style={[styles.row, before && styles.afterControl, (before || after) && styles.grow, style]}
    >
      {tick && <TickMark checked={checked} />}
      {icon ? <IconTint icon={icon} tone={danger ? 'danger' : tone} /> : start}
      <View style={styles.texts}>
        {marksInTitle ? <TitleLine status={marks}>{name}</TitleLine> : name}
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {children}
      </View>
      {!marksInTitle && marks}
      <CountBadge count={badge} />
      {end}
      {chevron && <ChevronRight size={18} color={colors.outline} />}
    </Frame>
  );
  if (!before && !after) return row;
  return (
    <View style={[styles.withControls, before && styles.withBefore, after && styles.withAfter]}>
      {before}
      {row}
      {after}
    </View>
  );
}

const useStyles = makeStyles(({ largeText, space }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  title: { fontWeight: '600' },
  value: largeText ? { flexShrink: 1 } : { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
  withControls: { flexDirection: 'row', alignItems: 'center' },
  withBefore: { paddingLeft: space.xs },
  withAfter: { paddingRight: space.xs },
  afterControl: { paddingLeft: 2 },
  grow: { flex: 1 },
}));
