import { useNavigation, useRoute } from '@react-navigation/native';
import { ChevronLeft } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreens } from '../hooks/useScreens';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Whether this screen is the root of a tab, which has the tab bar below it and nothing behind it. */
export function useIsTab() {
  const { name } = useRoute();
  return useScreens().some((screen) => screen.name === name && screen.tab);
}

/** `actions` are `IconButton` props. `start` replaces the back button, as in a selection mode. */
export function Header({ title, subtitle, actions = [], start, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { size } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBack = !useIsTab() && navigation.canGoBack();
  const back = (hasBack || onBack) && {
    icon: ChevronLeft,
    size: 26,
    label: t('common.back'),
    onPress: onBack ?? navigation.goBack,
  };
  const first = start ?? back;
  const buttons = actions.filter(Boolean);
  // Both sides are as wide as the wider, which centres the title; the empty one gives way to a long title.
  const sideWidth = Math.max(buttons.length, 1) * size.target;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <View style={[styles.start, { flexBasis: sideWidth }]}>{first && <IconButton {...first} />}</View>
        <View style={styles.titles}>
          <Text
            variant="heading"
            color="accent"
            align="center"
            heading={1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={[styles.end, { width: sideWidth }]}>
          {buttons.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  header: { backgroundColor: colors.card },
  bar: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  start: { minWidth: size.target, flexShrink: 1000 },
  titles: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  end: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
