import { useTranslation } from 'react-i18next';
import { TextField } from '../form/TextField';

export function LoginIdField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="loginId"
      label={t('accounts.loginId')}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
