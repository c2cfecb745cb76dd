import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { takeBackup } from '#platform/backup/takeBackup.js';

const DAYS_KEPT = 7;

export default async function dailyBackupJobs(api) {
  // PostgreSQL has an operator, who schedules `work-portal backup` or the server's own tools.
  if (!api.database.embedded) return;
  const { backupDir } = api.settings;

  // Hourly, so that it runs just after midnight, or soon after a machine that was off then starts.
  api.jobs.handle('daily-backup', { cron: '35 * * * *' }, async () => {
    const company = await api.database.db.selectFrom('company').select('timeZone').executeTakeFirst();
    if (!company) return;
    const today = `daily-${new Intl.DateTimeFormat('en-CA', company).format(api.clock.now())}`;
    await mkdir(backupDir, { recursive: true, mode: 0o700 });
    const earlier = (await readdir(backupDir)).filter((name) => /^daily-[\d-]+$/.test(name)).sort();
    if (earlier.includes(today)) return;

    api.log.info(await takeBackup(api, join(backupDir, today)), 'backed up');
    for (const name of earlier.slice(0, 1 - DAYS_KEPT)) await rm(join(backupDir, name), { recursive: true });
  });
}
