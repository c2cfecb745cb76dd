import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dot } from '../Dot';

export function UnreadDot({ style }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('alerts.unread')} style={style}>
      <Dot size={9} />
    </View>
  );
}
