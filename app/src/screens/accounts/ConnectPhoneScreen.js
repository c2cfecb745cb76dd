import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Input } from '../../components/Input';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useServerAddress } from '../../hooks/accounts/useServerAddress';
import { useTheme } from '../../hooks/useTheme';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/;

const LINKS = {
  app: (address) => `workportal://sign-in?server=${encodeURIComponent(address)}`,
  browser: (address) => `${address}/app/`,
};

export default function ConnectPhoneScreen() {
  const { t } = useTranslation();
  const { colors, radius } = useTheme();
  const [typed, setTyped] = useState(useServerAddress().address);
  const [target, setTarget] = useState('app');
  const address = typed
    .trim()
    .replace(/\/+$/, '')
    .replace(/^(?!https?:\/\/|$)/i, 'https://');
  const options = Object.keys(LINKS).map((value) => ({ value, label: t(`accounts.connect.${value}`) }));

  return (
    <Screen title={t('accounts.connect.title')}>
      <Segments options={options} value={target} onChange={setTarget} />
      {LOOPBACK.test(address) && <Banner tone="warning" message={t('accounts.connect.loopback')} />}
      {Boolean(address) && (
        <Card style={{ alignItems: 'center', paddingVertical: 24, gap: 16 }}>
          <View
            accessible
            role="img"
            aria-label={t('accounts.connect.code')}
            style={{ borderRadius: radius.md, overflow: 'hidden' }}
          >
            <QRCode
              value={LINKS[target](address)}
              size={248}
              quietZone={24}
              color={colors.codeInk}
              backgroundColor={colors.codePaper}
            />
          </View>
          <Text color="muted" align="center">
            {t(`accounts.connect.${target}Hint`)}
          </Text>
        </Card>
      )}
      <FieldFrame label={t('accounts.server.address')} hint={t('accounts.connect.addressHint')}>
        <Input
          aria-label={t('accounts.server.address')}
          value={typed}
          onChangeText={setTyped}
          maxLength={200}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldFrame>
    </Screen>
  );
}
