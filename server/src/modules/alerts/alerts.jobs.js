import { removeOldAlerts } from './inbox.js';

export default async function alertJobs(api) {
  api.jobs.handle('alerts.prune', { cron: '17 * * * *' }, () => api.asSystem(removeOldAlerts));
}
