import { Monitor, Smartphone } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { Pill } from '../../components/Pill';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { formatAgo, formatDay } from '../../helpers/format';
import { useDevices, useSignDeviceOut } from '../../hooks/accounts/useAccount';
import { showError } from '../../libs/toast';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const devices = useDevices();
  const signOut = useSignDeviceOut();

  function renderDevice({ item: { id, deviceName, createdAt, lastUsedAt, current } }) {
    const name = deviceName || t('accounts.devices.unnamed');
    const title = t('accounts.signOut.title');
    async function ask() {
      const agreed = await confirm({
        title: t('accounts.devices.question', { name }),
        confirmLabel: title,
        danger: true,
      });
      if (agreed) signOut.mutate(id, { onError: showError });
    }
    return (
      <Row
        icon={deviceName.startsWith('Web') ? Monitor : Smartphone}
        tone="info"
        title={name}
        subtitle={t('accounts.devices.times', { since: formatDay(createdAt), last: formatAgo(lastUsedAt) })}
        status={
          current ? (
            <Pill tone="success" label={t('accounts.more.device')} />
          ) : (
            <Button compact variant="danger" title={title} onPress={ask} />
          )
        }
      />
    );
  }

  return (
    <Screen title={t('accounts.devices.title')} scroll={false}>
      <QueryList grouped query={devices} renderItem={renderDevice} />
    </Screen>
  );
}
