import { CloudOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../hooks/useConnection';
import { useOutboxSummary } from '../hooks/useOutbox';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Text } from './Text';

export function OfflineStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { online } = useConnection();
  const { waiting } = useOutboxSummary();
  if (online) return null;
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <CloudOff size={15} color={colors.onStrip} />
      <Text variant="caption" color="onStrip" style={styles.text}>
        {waiting > 0 ? t('common.offlineWaiting', { count: waiting }) : t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 5,
    paddingHorizontal: space.lg,
    backgroundColor: colors.strip,
  },
  text: { flexShrink: 1 },
}));
