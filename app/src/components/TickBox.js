import { Check } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Touchable } from './Touchable';

/** The round tick alone, for a row that is itself the control. */
export function TickMark({ checked }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Check size={15} strokeWidth={3} color={colors.onButton} />}
    </View>
  );
}

export function TickBox({ checked, onChange, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(checked)}
      {...props}
      onPress={() => onChange(!checked)}
      style={[styles.target, style]}
    >
      <TickMark checked={Boolean(checked)} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.button, backgroundColor: colors.button },
}));
