import { Hourglass, Lock } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { lockEndTime } from '../../helpers/accounts';
import { errorText } from '../../helpers/errors';
import { Banner } from '../Banner';

export function SignInFailure({ error }) {
  const { t } = useTranslation();
  if (error.code === 'pending') {
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title={t('accounts.signIn.pending')}
        message={t('accounts.signIn.pendingHint')}
      />
    );
  }
  if (error.code === 'inactive') {
    return (
      <Banner
        tone="danger"
        title={t('accounts.signIn.inactive')}
        message={t('accounts.signIn.inactiveHint')}
      />
    );
  }
  if (error.status === 423) {
    const time = lockEndTime(error.details.retryAt);
    return (
      <Banner
        tone="danger"
        icon={Lock}
        title={t('accounts.signIn.locked')}
        message={t('accounts.signIn.lockedHint', { time })}
      />
    );
  }
  return (
    <Banner tone="danger" message={error.status === 401 ? t('accounts.signIn.wrong') : errorText(error)} />
  );
}
