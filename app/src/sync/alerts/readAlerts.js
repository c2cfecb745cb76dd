import { alertRequests } from '../../api/alertsApi';
import { enqueue } from '../outbox/outbox';
import { queryClient } from '../queryClient';

export const READ_KIND = 'alerts.read';

/** Changes Home's figures at once. The server's own follow when the write has been sent. */
export const adjustHome = (change) =>
  queryClient.setQueryData(['home'], (home) => home && { ...home, ...change(home) });

const queueRead = (request, meta) =>
  enqueue({
    kind: READ_KIND,
    request,
    meta,
    label: { key: 'alerts.queued.read' },
    topics: ['notifications'],
  });

export function readAlert(id) {
  adjustHome((home) => ({ unreadAlerts: Math.max(0, home.unreadAlerts - 1) }));
  return queueRead(alertRequests.read(id), { id });
}

/** `until` is the time of the newest alert that the person has seen in the list. */
export function readAlertsUntil(until) {
  adjustHome(() => ({ unreadAlerts: 0 }));
  return queueRead(alertRequests.readAll(until), { until });
}
