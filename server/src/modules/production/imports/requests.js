import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { recordFile } from '#platform/files/records.js';
import { againstRule, unavailable } from '#platform/refusals.js';
import { readProject } from '../projects.js';
import { checkFresh } from './basis.js';
import { forgetFiles, lockImport, readImport, updateImport } from './records.js';

// A conversion can take minutes, so it has a queue to itself and lists do not wait behind it.
export const CONVERT_JOB = 'import-convert';
export const PREVIEW_JOB = 'import-preview';
export const APPLY_JOB = 'import-apply';

/** By content where that is clear, and otherwise by name, so that the message fits what was meant. */
export async function kindOfUpload({ path, name }) {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(64)).finally(() => file.close());
  if (buffer.includes('ISO-10303-21')) return 'model';
  if (/\.(xls[xm]?|csv|tsv|txt)$/i.test(name)) return 'list';
  const type = await fileTypeFromFile(path).catch(() => null);
  return type?.ext === 'zip' || /\.(ifc\w*|zip)$/i.test(name) ? 'model' : 'list';
}

export async function checkOpen(ctx, projectId) {
  if ((await readProject(ctx, projectId)).archivedAt) {
    throw againstRule('project_archived', 'This project is archived. Restore it to change it.');
  }
}

function queuePreview(ctx, { id, kind, surveyKey }, previewNo) {
  const job = kind === 'model' && !surveyKey ? CONVERT_JOB : PREVIEW_JOB;
  return ctx.jobs.send(job, { importId: id, previewNo, userId: ctx.user.id });
}

export async function startImport(ctx, projectId, { file, kind }) {
  const id = randomUUID();
  await recordFile(ctx, file, { type: 'import', id });
  await ctx.db
    .insertInto('imports')
    .values({ id, projectId, kind, fileKey: file.key, fileName: file.name, createdBy: ctx.user.id })
    .execute();
  await queuePreview(ctx, { id, kind }, 1);
  return readImport(ctx, id);
}

async function lockUnapplied(ctx, importId) {
  const row = await lockImport(ctx, importId);
  if (!row) throw unavailable();
  if (row.status === 'applied' || row.step === 'applying') {
    throw againstRule('already_applied', 'This import has been applied.');
  }
  return row;
}

/** Makes the preview again, against the project as it is now, and with other `choices` if given. */
export async function previewAgain(ctx, importId, { choices }) {
  const row = await lockUnapplied(ctx, importId);
  const previewNo = row.previewNo + 1;
  const restart = { status: 'working', step: 'reading', progress: 0, failure: null, replace: false };
  await updateImport(ctx, row, { ...restart, previewNo, choices: choices ?? row.choices });
  await queuePreview(ctx, row, previewNo);
  return readImport(ctx, importId);
}

export async function approveImport(ctx, importId, { replace, previewNo }) {
  const row = await lockUnapplied(ctx, importId);
  if (row.status !== 'ready') throw againstRule('not_ready', 'This import has no preview to apply.');
  await checkOpen(ctx, row.projectId);
  await checkFresh(ctx, { ...row, replace }, previewNo);
  await updateImport(ctx, row, { status: 'working', step: 'applying', progress: 0, replace });
  await ctx.jobs.send(APPLY_JOB, { importId, previewNo: row.previewNo, userId: ctx.user.id });
  return readImport(ctx, importId);
}

export async function discardImport(ctx, importId) {
  const row = await lockUnapplied(ctx, importId);
  const discarded = await readImport(ctx, importId);
  await ctx.db.deleteFrom('imports').where('id', '=', importId).execute();
  await forgetFiles(ctx, [row.fileKey, row.surveyKey, row.geometryKey]);
  return discarded;
}
