import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { unavailable } from '#platform/refusals.js';
import { checkProject } from '../projectLock.js';

const SHOWN = ['id', 'projectId', 'kind', 'fileKey', 'fileName', 'status', 'step', 'progress', 'replace'];
const INTERNAL = ['previewNo', 'choices', 'basis', 'surveyKey', 'geometryKey'];

const NO_PREVIEW = {
  warnings: [],
  problems: [],
  problemCount: 0,
  memberCount: null,
  totalWeightKg: null,
  outcomes: null,
  repeatedMarks: null,
  table: null,
  model: null,
};

export const modeOf = ({ replace }) => (replace ? 'replace' : 'add');

function summaryOf(row, outcomes) {
  if (!outcomes) return null;
  const { added, changed, unchanged } = outcomes[modeOf(row)];
  const { removed } = outcomes[row.status === 'applied' ? modeOf(row) : 'replace'];
  return { added: added.count, changed: changed.count, removed: removed.count, unchanged: unchanged.count };
}

const shownImports = (ctx) =>
  ctx.db
    .selectFrom('imports')
    .select([...SHOWN, 'createdAt', 'appliedAt', sql`person_name(created_by)`.as('createdByName')])
    .select(sql`failure ->> 'message'`.as('message'));

export async function readImport(ctx, importId) {
  const { preview, ...row } = await shownImports(ctx)
    .select(['previewNo', 'choices', 'failure', 'preview'])
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(unavailable);
  return { ...row, ...NO_PREVIEW, ...preview, summary: summaryOf(row, preview?.outcomes) };
}

export async function listImports(ctx, projectId, page) {
  checkProject(ctx, projectId);
  const query = shownImports(ctx)
    .select(sql`preview -> 'outcomes'`.as('outcomes'))
    .where('projectId', '=', projectId);
  const { items, nextCursor } = await pageOf(query, page, ['createdAt', 'id'], 'desc');
  return {
    items: items.map(({ outcomes, ...row }) => ({ ...row, summary: summaryOf(row, outcomes) })),
    nextCursor,
  };
}

export async function readChangeLines(ctx, importId, { change, replace }) {
  const { lines } = await ctx.db
    .selectFrom('imports')
    .select(sql`lines -> ${modeOf({ replace })}::text -> ${change}::text`.as('lines'))
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(unavailable);
  return lines ?? { total: 0, items: [] };
}

/** The import as the server works with it, locked until the transaction ends. */
export const lockImport = (ctx, importId) =>
  ctx.db
    .selectFrom('imports')
    .select([...SHOWN, ...INTERNAL])
    .where('id', '=', importId)
    .forUpdate()
    .executeTakeFirst();

const JSON_COLUMNS = ['choices', 'preview', 'lines', 'basis', 'failure'];

export async function updateImport(ctx, { id, projectId }, fields) {
  const values = Object.entries(fields).map(([name, value]) => [
    name,
    value && JSON_COLUMNS.includes(name) ? JSON.stringify(value) : value,
  ]);
  await ctx.db.updateTable('imports').set(Object.fromEntries(values)).where('id', '=', id).execute();
  if (fields.status) ctx.live.toProject(projectId, { topic: 'imports', projectId });
}

/** Lets go of files, which the store's own sweep then removes. */
export const forgetFiles = (ctx, keys) =>
  ctx.elevated(() =>
    sql`delete from files where key = any (${keys.filter(Boolean)}::uuid[])`.execute(ctx.db),
  );
