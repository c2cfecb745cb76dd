import { useEffect, useMemo } from 'react';
import { noticePath } from '../../api/noticesApi';
import { adjustHome } from '../../sync/alerts/readAlerts';
import { discardEntry, enqueue } from '../../sync/outbox/outbox';
import { useOutboxEntries } from '../useOutbox';

const KIND = 'notices.';

const queueReceipt = (action, { id, round, title }) =>
  enqueue({
    kind: KIND + action,
    request: { method: 'POST', path: noticePath(id, `/${action}`), body: { round } },
    label: { key: `notices.queued.${action}`, values: { title } },
    topics: ['notices'],
    meta: { id, round },
  });

export function sendRead(notice) {
  adjustHome((home) => ({ unreadNotices: Math.max(0, home.unreadNotices - 1) }));
  return queueReceipt('read', notice);
}

export const sendConfirmation = (notice) => queueReceipt('confirm', notice);

function withReceipts(notice, entries) {
  const own = entries.filter(
    ({ meta, status }) => status !== 'refused' && meta.id === notice.id && meta.round === notice.round,
  );
  if (own.length === 0) return notice;
  const confirmation = own.find(({ kind }) => kind === `${KIND}confirm`);
  return {
    ...notice,
    read: true,
    confirmedAt: notice.confirmedAt ?? confirmation?.createdAt ?? null,
    confirmationUnsent: Boolean(confirmation) && confirmation.status !== 'sent',
  };
}

/** The notices as they stand with the reads and confirmations that are still on their way. */
export function useWithReceipts(notices) {
  const entries = useOutboxEntries(KIND);
  useEffect(() => {
    // Having read a notice that was withdrawn meanwhile is nothing for the person to sort out.
    for (const { id, kind, status } of entries) {
      if (kind === `${KIND}read` && status === 'refused') discardEntry(id).catch(() => {});
    }
  }, [entries]);
  return useMemo(() => notices.map((notice) => withReceipts(notice, entries)), [notices, entries]);
}
