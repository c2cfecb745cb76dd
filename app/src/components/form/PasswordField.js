import { Eye, EyeOff } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { useInputStyles } from '../Input';
import { TextField } from './TextField';

/** `isNew` tells a password manager to suggest a password and not to fill one in. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const [shown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      size={20}
      color="muted"
      label={shown ? t('common.hideText') : t('common.showText')}
      onPress={() => setShown(!shown)}
      style={styles.endButton}
    />
  );
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      end={reveal}
      {...props}
    />
  );
}
