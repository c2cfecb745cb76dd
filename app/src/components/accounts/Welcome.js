import { LinearGradient } from 'expo-linear-gradient';
import { Factory } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Screen } from '../Screen';
import { Text } from '../Text';

/** The frame of the screens that greet someone who is not signed in: the app's mark over a narrow column. */
export function Welcome({ title, subtitle, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen plain title={title} header={<View style={{ height: insets.top }} />} contentStyle={styles.column}>
      <View style={styles.brand}>
        <LinearGradient
          colors={gradients.mark}
          end={{ x: 1, y: 1 }}
          start={{ x: 0, y: 0 }}
          style={styles.mark}
        >
          <Factory size={46} color={colors.onButton} />
        </LinearGradient>
        <Text variant="display" color="accent" heading={1} align="center" style={styles.name}>
          {t('common.appName')}
        </Text>
        {Boolean(subtitle) && (
          <Text color="muted" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  column: { maxWidth: size.narrow, justifyContent: 'center', padding: space.xl },
  brand: { alignItems: 'center', marginBottom: space.lg },
  mark: { width: 88, height: 88, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: space.md, fontSize: 28 },
}));
