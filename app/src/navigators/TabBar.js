import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useSlide } from '../hooks/useSlide';
import { makeStyles, useTheme } from '../hooks/useTheme';

const useNoBadge = () => 0;

function TabButton({ tab: { icon: Icon, label, useBadge = useNoBadge }, active, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const count = useBadge();
  const color = active ? colors.onActivePill : colors.muted;
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={count > 0 ? `${t(label)}, ${count}` : t(label)}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <View>
        <Icon size={22} color={color} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(label)}
      </Text>
    </Touchable>
  );
}

/** The tabs at the foot of a phone, with a pill that springs to the active one. */
export function TabBar({ tabs, activeName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const slotWidth = width / tabs.length;
  const transform = useSlide(
    tabs.findIndex(({ name }) => name === activeName),
    slotWidth,
  );
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Animated.View style={[styles.pill, { width: slotWidth, transform }]} />
        {tabs.map(({ name, tab }) => (
          <TabButton
            key={name}
            tab={tab}
            active={name === activeName}
            onPress={() => onSelect(name)}
            style={styles.slot}
          />
        ))}
      </View>
    </View>
  );
}

/** The same tabs down the side of a wide window, where they stay in view on every screen. */
export function SideRail({ tabs, activeName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.rail, { paddingTop: insets.top + 12, paddingLeft: insets.left + 8 }]}
    >
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        {tabs.map(({ name, tab }) => (
          <TabButton
            key={name}
            tab={tab}
            active={name === activeName}
            onPress={() => onSelect(name)}
            style={[styles.railTab, name === activeName && styles.activeRailTab]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: { paddingTop: space.sm, paddingHorizontal: 6, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560, alignSelf: 'center' },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.xl,
    backgroundColor: colors.activePill,
  },
  tab: { minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  slot: { flex: 1 },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: -6, left: 13 },
  rail: {
    paddingRight: space.sm,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  railTabs: { gap: space.xs },
  railTab: { width: 80, minHeight: 62, borderRadius: radius.lg },
  activeRailTab: { backgroundColor: colors.activePill },
}));
