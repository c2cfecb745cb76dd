import { applyImport } from './applyImport.js';
import { ImportRun } from './ImportRun.js';
import { makePreview } from './makePreview.js';
import { APPLY_JOB, CONVERT_JOB, PREVIEW_JOB } from './requests.js';

const options = { expireInSeconds: 3600 };

export default async function importJobs(api) {
  const closing = new AbortController();
  api.addHook('preClose', async () => closing.abort());

  const handle = (name, step, work) =>
    api.jobs.handle(name, options, (job) => new ImportRun(api, job, step, closing.signal).perform(work));
  handle(CONVERT_JOB, 'reading', makePreview);
  handle(PREVIEW_JOB, 'reading', makePreview);
  handle(APPLY_JOB, 'applying', applyImport);
}
