import { CircleAlert, CloudOff, Download, RefreshCw, Wifi } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { errorText } from '../../helpers/errors';
import { formatBytes } from '../../helpers/format';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';
import { Loading } from '../QueryState';

/** What to say of a `useModelFile` that is at work or held up; null when it is neither. */
function useDownloadState({ progress, needsWifi, error, bytes, fetchCurrent }) {
  const { t } = useTranslation();
  const size = formatBytes(bytes ?? 0);
  const action = (label) => ({ label: t(label), onPress: fetchCurrent });
  if (progress !== null) {
    const title = t('model.downloading');
    const message = t('model.downloaded', { percent: Math.floor(progress * 100), size });
    return {
      icon: Download,
      title,
      message,
      children: <ProgressBar value={progress} label={title} style={styles.bar} />,
    };
  }
  if (needsWifi) {
    return {
      icon: Wifi,
      title: t('model.wifi.title'),
      message: t('model.wifi.message', { size }),
      action: action('model.wifi.anyway'),
    };
  }
  if (!error) return null;
  const failure =
    error.code === 'network'
      ? {
          icon: CloudOff,
          tone: 'neutral',
          title: t('common.noConnection'),
          message: t('common.noConnectionHint'),
        }
      : { icon: CircleAlert, tone: 'danger', title: t('model.failed.title'), message: errorText(error) };
  return { ...failure, action: action('common.retry') };
}

/** Fills the screen until there is a model to show. */
export function ModelDownload({ file }) {
  const state = useDownloadState(file);
  return state ? <EmptyState {...state} /> : <Loading />;
}

/** Offers the current revision over an earlier one, which stays usable meanwhile. */
export function NewerModel({ file, revision, style }) {
  const { t } = useTranslation();
  const offer = {
    icon: RefreshCw,
    title: t('model.newer'),
    message: t('model.newerHint', { revision, size: formatBytes(file.bytes ?? 0) }),
    action: { label: t('model.update'), onPress: file.fetchCurrent },
  };
  return <Banner {...(useDownloadState(file) ?? offer)} style={style} />;
}

const styles = StyleSheet.create({ bar: { width: 240, maxWidth: '100%', marginTop: 4 } });
