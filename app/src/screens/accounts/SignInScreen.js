import { Server } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ServerSheet } from '../../components/accounts/ServerSheet';
import { SignInFailure } from '../../components/accounts/SignInFailure';
import { Welcome } from '../../components/accounts/Welcome';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { useServerAddress } from '../../hooks/accounts/useServerAddress';
import { useSession, useSignIn } from '../../hooks/accounts/useSession';
import { useForm } from '../../hooks/useForm';

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { expired, lastLoginId } = useSession();
  const { address, canChange } = useServerAddress();
  const [choosingServer, setChoosingServer] = useState(canChange && !address);
  const offered = canChange ? route.params?.server : undefined;
  const signIn = useSignIn();
  const form = useForm({
    defaultValues: { loginId: lastLoginId ?? '', password: '' },
    onSubmit: signIn.mutateAsync,
  });

  function closeServerSheet() {
    setChoosingServer(false);
    navigation.setParams({ server: undefined });
  }

  return (
    <Welcome title={t('accounts.signIn.submit')}>
      {expired && !form.failure && <Banner message={t('accounts.signIn.expired')} />}
      <TextField
        pill
        form={form}
        name="loginId"
        label={t('accounts.loginId')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField pill submits form={form} name="password" label={t('accounts.password')} />
      {form.failure && <SignInFailure error={form.failure} />}
      <Button
        title={t('accounts.signIn.submit')}
        loading={form.submitting}
        onPress={address ? form.submit : () => setChoosingServer(true)}
        style={{ marginTop: 12 }}
      />
      {canChange && (
        <Button
          compact
          variant="link"
          icon={Server}
          title={address || t('accounts.server.title')}
          onPress={() => setChoosingServer(true)}
        />
      )}
      {Boolean(choosingServer || offered) && (
        <ServerSheet key={offered} offered={offered} onClose={closeServerSheet} />
      )}
    </Welcome>
  );
}
