import { Search, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input, useInputStyles } from './Input';

export function SearchBox({ value, onChangeText, placeholder, ...props }) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const clear = (
    <IconButton
      icon={X}
      size={18}
      color="muted"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
      style={styles.endButton}
    />
  );
  return (
    <Input
      role="searchbox"
      icon={Search}
      aria-label={placeholder ?? t('common.search')}
      placeholder={placeholder ?? t('common.search')}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      maxFontSizeMultiplier={1.4}
      quiet
      end={value ? clear : null}
      {...props}
    />
  );
}
