import { CircleAlert } from 'lucide-react-native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { showError } from '../../libs/toast';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// Clear of the tab bar and of a screen's main action.
const ABOVE_BARS = 88;

function Message({ text1, props: { button, failed }, hide }) {
  const styles = useStyles();
  const { colors } = useTheme();
  async function act() {
    hide();
    try {
      await button.onPress();
    } catch (error) {
      showError(error);
    }
  }
  return (
    <View role={failed ? 'alert' : 'status'} style={[styles.toast, failed && styles.failed]}>
      {failed && <CircleAlert size={20} color={colors.onStrip} />}
      <Text color="onStrip" style={styles.text}>
        {text1}
      </Text>
      {button && (
        <Touchable onPress={act} style={styles.button}>
          <Text variant="strong" color={failed ? 'onStrip' : 'stripAction'}>
            {button.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config = { message: (toast) => (toast.isVisible ? <Message {...toast} /> : null) };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} type="message" position="bottom" bottomOffset={insets.bottom + ABOVE_BARS} />;
}

const useStyles = makeStyles(({ colors, space, radius, size, shadows }) => ({
  toast: {
    width: '92%',
    maxWidth: size.narrow,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.strip,
    boxShadow: shadows.floating,
  },
  failed: { backgroundColor: colors.badge },
  text: { flex: 1, paddingVertical: space.md },
  button: { minHeight: size.control, minWidth: size.target, justifyContent: 'center' },
}));
