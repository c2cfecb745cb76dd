import { CircleAlert, CloudOff, SearchX } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { errorText } from '../helpers/errors';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export const Loading = ({ compact }) => (
  <Spinner size={compact ? 'small' : 'large'} style={compact ? styles.compact : styles.loading} />
);

export function Unavailable({ compact }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.unavailable')}
      message={t('common.unavailableHint')}
      compact={compact}
    />
  );
}

export function LoadFailure({ error, onRetry, retrying, compact }) {
  const { t } = useTranslation();
  if (error.status === 403 || error.status === 404) return <Unavailable compact={compact} />;
  const offline = error.code === 'network';
  return (
    <EmptyState
      icon={offline ? CloudOff : CircleAlert}
      tone={offline ? 'neutral' : 'danger'}
      title={offline ? t('common.noConnection') : t('common.loadFailed')}
      message={offline ? t('common.noConnectionHint') : errorText(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry, loading: retrying }}
      compact={compact}
    />
  );
}

/** Shows `children(data)` once a query has data, even stale data; until then its loading or failed state. */
export function QueryState({ query, compact, children }) {
  if (query.data !== undefined)
    return (typeof children === 'function' ? children(query.data) : children) ?? null;
  if (!query.error) return <Loading compact={compact} />;
  return (
    <LoadFailure error={query.error} onRetry={query.refetch} retrying={query.isFetching} compact={compact} />
  );
}

const styles = StyleSheet.create({
  loading: { paddingVertical: 72 },
  compact: { paddingVertical: 20 },
});
