import { useTranslation } from 'react-i18next';
import { PasswordField } from '../form/PasswordField';

export function NewPasswordField(props) {
  const { t } = useTranslation();
  return (
    <PasswordField
      isNew
      name="password"
      label={t('accounts.newPassword')}
      hint={t('accounts.newPasswordHint')}
      {...props}
    />
  );
}
