import { signInInput } from '@portal/rules/accounts/schemas.js';
import { Server } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoginIdField } from '../../components/accounts/LoginIdField';
import { ServerSheet } from '../../components/accounts/ServerSheet';
import { SetupForm } from '../../components/accounts/SetupForm';
import { SignInFailure } from '../../components/accounts/SignInFailure';
import { Welcome } from '../../components/accounts/Welcome';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/PasswordField';
import { Inline } from '../../components/Inline';
import { useServerAddress } from '../../hooks/accounts/useServerAddress';
import { useSession, useSignIn } from '../../hooks/accounts/useSession';
import { useServerCompany } from '../../hooks/accounts/useWelcome';
import { useForm } from '../../hooks/useForm';

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { expired, lastLoginId } = useSession();
  const { address, canChange } = useServerAddress();
  const [choosingServer, setChoosingServer] = useState(canChange && !address);
  const offered = canChange ? route.params?.server : undefined;
  const companyName = useServerCompany().data?.companyName;
  const signIn = useSignIn();
  const form = useForm({
    schema: signInInput,
    defaultValues: { loginId: lastLoginId ?? '', password: '' },
    onSubmit: signIn.mutateAsync,
  });

  function closeServerSheet() {
    setChoosingServer(false);
    navigation.setParams({ server: undefined });
  }

  const withServer = (action) => (address ? action : () => setChoosingServer(true));
  const link = (title, screen) => (
    <Button compact variant="link" title={title} onPress={withServer(() => navigation.navigate(screen))} />
  );
  const isNew = companyName === null;

  const signInForm = (
    <>
      {expired && !form.failure && <Banner message={t('accounts.signIn.expired')} />}
      <LoginIdField pill form={form} enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField pill submits form={form} name="password" label={t('accounts.password')} />
      {form.failure && <SignInFailure error={form.failure} />}
      <Button
        title={t('accounts.signIn.submit')}
        loading={form.submitting}
        onPress={withServer(form.submit)}
        style={{ marginTop: 12 }}
      />
      <Inline wrap style={{ justifyContent: 'center', gap: 0 }}>
        {link(t('accounts.signup.title'), 'Signup')}
        {link(t('accounts.code.link'), 'RedeemCode')}
      </Inline>
    </>
  );

  return (
    <Welcome title={t('accounts.signIn.submit')} subtitle={isNew ? t('accounts.setup.intro') : companyName}>
      {isNew ? <SetupForm /> : signInForm}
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
