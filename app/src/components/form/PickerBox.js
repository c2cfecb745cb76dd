import { X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { useInputStyles } from '../Input';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Looks like a text box, and opens a picker. `onClear` adds a cross while there is a value. */
export function PickerBox({
  ref,
  label,
  text,
  placeholder,
  icon: Icon,
  invalid,
  disabled,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const input = useInputStyles();
  const { colors } = useTheme();
  const shown = text || placeholder || t('common.choose');
  const clearable = Boolean(text && onClear && !disabled);
  return (
    <View style={[input.frame, invalid && input.invalid]}>
      <Touchable
        ref={ref}
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={styles.box}
      >
        <Text variant="input" color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
          {shown}
        </Text>
        {!clearable && <Icon size={19} color={colors.muted} />}
      </Touchable>
      {clearable && (
        <IconButton
          icon={X}
          size={18}
          color="muted"
          label={t('common.clearField', { label })}
          onPress={onClear}
          style={input.endButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
  text: { flex: 1 },
});
