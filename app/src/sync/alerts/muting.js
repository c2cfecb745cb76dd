import { alertRequests } from '../../api/alertsApi';
import { enqueue } from '../outbox/outbox';

const KIND = 'alerts.mute';

/** Whether a category is muted in this app state, counting choices that are still on their way. */
export function isMuted({ session, queue }, category) {
  const choices = queue.entries.filter(({ kind, status }) => kind === KIND && status !== 'refused');
  const enabled = Object.assign({}, session.user?.pushEnabled, ...choices.map((entry) => entry.request.body));
  return enabled[category] === false;
}

export const queueMuting = (category, muted) =>
  enqueue({
    kind: KIND,
    subject: KIND,
    request: alertRequests.setEnabled({ [category]: !muted }),
    label: { key: 'alerts.queued.settings' },
    topics: ['me'],
  });
