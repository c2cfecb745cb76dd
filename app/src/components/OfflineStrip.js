import { useNavigation, useRoute } from '@react-navigation/native';
import { CircleAlert, CloudOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../hooks/useConnection';
import { useOutboxSummary } from '../hooks/useOutbox';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const OUTBOX = 'WaitingUploads';

function Strip({ icon: Icon, text, alarming, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <View role="status" aria-live="polite">
      <Frame {...(onPress && { onPress, hitSlop: 8 })} style={[styles.strip, alarming && styles.alarming]}>
        <Icon size={15} color={colors.onStrip} />
        <Text variant="caption" color="onStrip" style={styles.text}>
          {text}
        </Text>
      </Frame>
    </View>
  );
}

/** Says when there is no signal, and when a queued change needs its author. Both lead to the outbox. */
export function OfflineStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { online } = useConnection();
  const { waiting, stuck } = useOutboxSummary();
  const open = useRoute().name === OUTBOX ? undefined : () => navigation.navigate(OUTBOX);
  return (
    <>
      {!online && (
        <Strip
          icon={CloudOff}
          text={waiting > 0 ? t('common.offlineWaiting', { count: waiting }) : t('common.offline')}
          onPress={waiting > 0 ? open : undefined}
        />
      )}
      {stuck > 0 && open && (
        <Strip alarming icon={CircleAlert} text={t('outbox.stuck', { count: stuck })} onPress={open} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 5,
    paddingHorizontal: space.lg,
    backgroundColor: colors.strip,
  },
  alarming: { minHeight: size.target, backgroundColor: colors.badge },
  text: { flexShrink: 1 },
}));
