import { useMemo } from 'react';
import { alertsApi } from '../../api/alertsApi';
import { READ_KIND } from '../../sync/alerts/readAlerts';
import { useOutboxEntries } from '../useOutbox';
import { usePagedList } from '../usePagedList';

export const inboxPages = (category) => ({
  queryKey: ['notifications', category ?? 'all'],
  fetchPage: (cursor) => alertsApi.list({ category, cursor, limit: 40 }),
});

/** The stored alerts, each with `unread`, counting reads that are still on their way. */
export function useInbox(category) {
  const list = usePagedList(inboxPages(category));
  const reads = useOutboxEntries(READ_KIND);
  const items = useMemo(() => {
    const readHere = (alert) =>
      reads.some(({ meta }) => meta.id === alert.id || meta.until >= alert.createdAt);
    return list.items.map((alert) => ({ ...alert, unread: !alert.readAt && !readHere(alert) }));
  }, [list.items, reads]);
  return { ...list, items };
}
