import { passwordChange, profileChanges } from '@portal/rules/accounts/schemas.js';
import { KeyRound, Phone, Smartphone } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/accounts/NewPasswordField';
import { PersonCard, RolesSection } from '../../components/accounts/PersonParts';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useChangePassword, useChangeProfile } from '../../hooks/accounts/useAccount';
import { useSession } from '../../hooks/accounts/useSession';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

function PhoneSheet({ phone, onClose }) {
  const { t } = useTranslation();
  const change = useChangeProfile();
  const form = useForm({
    schema: profileChanges,
    defaultValues: { phone },
    onSubmit: (values) => change.mutateAsync(values).then(onClose),
  });
  return (
    <Sheet title={t('accounts.account.changePhone')} onClose={onClose} footer={<SubmitButton form={form} />}>
      <TextField submits autoFocus form={form} name="phone" label={t('accounts.phone')} inputMode="tel" />
    </Sheet>
  );
}

function PasswordSheet({ onClose }) {
  const { t } = useTranslation();
  const change = useChangePassword();
  const form = useForm({
    schema: passwordChange,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(values) {
      await change.mutateAsync(values);
      onClose();
      showToast(t('accounts.account.passwordChanged'));
    },
  });
  return (
    <Sheet
      title={t('accounts.account.changePassword')}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <PasswordField
        autoFocus
        form={form}
        name="currentPassword"
        label={t('accounts.account.currentPassword')}
      />
      <NewPasswordField submits form={form} />
    </Sheet>
  );
}

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <Screen title={t('accounts.account.profile')}>
      <PersonCard person={user} />
      <RowGroup>
        <Row
          icon={Phone}
          tone="success"
          title={t('accounts.phone')}
          subtitle={user.phone || t('accounts.notGiven')}
          onPress={() => setSheet('phone')}
        />
        <Row
          icon={KeyRound}
          title={t('accounts.account.changePassword')}
          subtitle={t('accounts.account.changePasswordHint')}
          onPress={() => setSheet('password')}
        />
        <Row
          icon={Smartphone}
          tone="info"
          title={t('accounts.devices.title')}
          subtitle={t('accounts.devices.menuHint')}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <RolesSection roles={user.roles} />
      <Text variant="caption">{t('accounts.account.askAdmin')}</Text>
      {sheet === 'phone' && <PhoneSheet phone={user.phone} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
