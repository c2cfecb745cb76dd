import { useTranslation } from 'react-i18next';
import { useServerAddress } from '../../hooks/accounts/useServerAddress';
import { useForm } from '../../hooks/useForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

/** Points the phone at its company's server. An `offered` address, from a QR code, still needs the person's yes. */
export function ServerSheet({ offered, onClose }) {
  const { t } = useTranslation();
  const { address, change } = useServerAddress();
  const form = useForm({
    defaultValues: { address: offered ?? address },
    errorFields: { bad_address: 'address', network: 'address', plain_http: 'address' },
    onSubmit: (values) => change.mutateAsync(values.address).then(onClose),
  });
  return (
    <Sheet
      title={t('accounts.server.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} title={t('accounts.server.connect')} />}
    >
      <TextField
        submits
        form={form}
        name="address"
        label={t('accounts.server.address')}
        hint={offered ? t('accounts.server.offeredHint') : t('accounts.server.hint')}
        placeholder="portal.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
