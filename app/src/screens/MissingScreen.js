import { useTranslation } from 'react-i18next';
import { Unavailable } from '../components/QueryState';
import { Screen } from '../components/Screen';

export default function MissingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <Unavailable />
    </Screen>
  );
}
