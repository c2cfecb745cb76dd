import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { Bell } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatLongDate, joinParts } from '../../../helpers/format';
import { makeStyles, useTheme } from '../../../hooks/useTheme';
import { IconButton } from '../../IconButton';
import { IconTint } from '../../IconTint';
import { Inline } from '../../Inline';
import { usePageStyles } from '../../Screen';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const ACTION_HEIGHT = 56;

const partOfDay = (hour) =>
  hour >= 4 && hour < 12 ? 'morning' : hour >= 12 && hour < 18 ? 'afternoon' : 'evening';

/** The greeting and the bell, with the person's main `action` (`{icon, label, onPress}`) floating on its edge. */
export function Hero({ now, home, action }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = usePageStyles();
  const { gradients, space } = useTheme();
  const navigation = useNavigation();
  const unread = home?.unreadAlerts ?? 0;
  return (
    <View>
      <LinearGradient
        colors={gradients.hero}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[
          styles.gradient,
          { paddingTop: useSafeAreaInsets().top + space.xl },
          action && styles.underAction,
        ]}
      >
        <Inline style={[page.column, styles.greeting]}>
          <View style={styles.words}>
            <Text variant="title" color="onButton" heading={1} maxFontSizeMultiplier={1.4}>
              {t(`home.greeting.${partOfDay(now.hour())}`)}
            </Text>
            <Text variant="label" color="onButton" maxFontSizeMultiplier={1.4} style={styles.date}>
              {joinParts(formatLongDate(now), home?.department)}
            </Text>
          </View>
          <IconButton
            floating
            icon={Bell}
            color="accent"
            badge={unread}
            label={unread > 0 ? t('alerts.titleWithUnread', { count: unread }) : t('alerts.title')}
            onPress={() => navigation.navigate('Alerts')}
          />
        </Inline>
      </LinearGradient>
      {action && (
        <View style={[page.column, styles.actionPlace]}>
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <IconTint icon={action.icon} size={32} />
            <Text variant="strong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  gradient: {
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  underAction: { paddingBottom: space.xl + ACTION_HEIGHT / 2 },
  greeting: { paddingHorizontal: space.lg },
  words: { flex: 1, gap: 2 },
  date: { fontWeight: '400' },
  actionPlace: { marginTop: -ACTION_HEIGHT / 2, paddingHorizontal: space.lg, paddingBottom: space.sm },
  action: {
    minHeight: ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}));
