import { CircleAlert, MonitorX } from 'lucide-react-native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useViewerPage } from '../../hooks/model/useViewerPage';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { PageFrame } from '../../libs/PageFrame';
import { EmptyState } from '../EmptyState';
import { Spinner } from '../Spinner';

/** The picture itself. `children` are the controls over it, shown once there is something to control. */
export function ModelCanvas({ scene, children, ...handlers }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background, ghost, selected } = useTheme().viewer;
  const label = t('model.picture');
  const theme = useMemo(
    () => ({ background, ghost, selection: selected, label }),
    [background, ghost, selected, label],
  );
  const { status, restart, life, frameProps } = useViewerPage({ ...scene, theme }, handlers);

  if (status === 'no-webgl' || status === 'failed') {
    const cause = status === 'failed' ? 'failed' : 'noWebgl';
    return (
      <EmptyState
        icon={status === 'failed' ? CircleAlert : MonitorX}
        tone="neutral"
        title={t(`model.${cause}.title`)}
        message={t(`model.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: restart }}
      />
    );
  }
  return (
    <View style={styles.canvas}>
      {frameProps && <PageFrame key={life} label={t('model.title')} {...frameProps} />}
      {status === 'shown' ? (
        children
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.canvas, styles.waiting]}>
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ viewer }) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: viewer.background },
  waiting: { alignItems: 'center', justifyContent: 'center' },
}));
