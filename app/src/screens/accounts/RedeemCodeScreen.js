import { redeemInput } from '@portal/rules/accounts/schemas.js';
import { useTranslation } from 'react-i18next';
import { LoginIdField } from '../../components/accounts/LoginIdField';
import { NewPasswordField } from '../../components/accounts/NewPasswordField';
import { SignInFailure } from '../../components/accounts/SignInFailure';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { redeemCode } from '../../hooks/accounts/useWelcome';
import { useForm } from '../../hooks/useForm';

export default function RedeemCodeScreen() {
  const { t } = useTranslation();
  const form = useForm({
    schema: redeemInput,
    defaultValues: { loginId: '', code: '', password: '' },
    onSubmit: redeemCode,
  });
  const footer = (
    <>
      {form.failure && <SignInFailure error={form.failure} />}
      <Button title={t('accounts.code.submit')} loading={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={t('accounts.code.title')} footer={footer}>
      <Text color="muted">{t('accounts.code.intro')}</Text>
      <LoginIdField form={form} />
      <TextField
        form={form}
        name="code"
        label={t('accounts.code.label')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <NewPasswordField submits form={form} />
    </Screen>
  );
}
