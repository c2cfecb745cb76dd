import { PUBLISH_JOB, publishNextDue, unpinExpired } from './announce.js';

export default async function noticeJobs(api) {
  // Each scheduled notice also queues a run for its own time; the minute's run ends pins and is the backstop.
  api.jobs.handle(PUBLISH_JOB, { cron: '* * * * *' }, async () => {
    while (await api.asSystem(publishNextDue));
    await api.asSystem(unpinExpired);
  });
}
