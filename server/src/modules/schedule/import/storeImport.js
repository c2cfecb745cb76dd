import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { audit } from '../../accounts/audit.js';
import { EVENT_COLUMNS } from '../events/readEvents.js';
import { rowOf } from '../events/writeEvents.js';

const BATCH = 500;

// An import can move events between audiences, so everyone is told to read again. The hint says nothing more.
const refreshEveryone = (ctx) => ctx.live.toEveryone({ topic: 'events' });

const removeEvents = (ctx, ids) =>
  ctx.db
    .deleteFrom('events')
    .where(sql`id = any (${ids})`)
    .execute();

/** The same file for another department, project or company is a second copy, and takes nothing from the first. */
const notForOthersThan = ({ audience, departmentId, projectId, partnerCompanyId }) => sql`
  coalesce(department_id = ${departmentId}, true) and coalesce(project_id = ${projectId}, true)
  and coalesce(partner_company_id = ${partnerCompanyId}, true)
  and ('all' in (audience, ${audience}) or (audience = 'partners') = (${audience} = 'partners'))`;

/** Adds a file's events, and replaces those of the caller's that came from it before. */
export async function storeImport(ctx, { events, withdrawnUids, privateCount, name }, audience) {
  await sql`select pg_advisory_xact_lock(hashtextextended('calendar import', 0))`.execute(ctx.db);
  const held = await ctx.db
    .selectFrom('events')
    .select([...EVENT_COLUMNS, 'importUid', 'importName', 'editorIds'])
    .where(sql`import_uid = any (${[...events.map((event) => event.importUid), ...withdrawnUids]})`)
    .where(notForOthersThan(audience))
    .orderBy('createdAt', 'desc')
    .execute();
  // A series that was split here has several rows. Its first keeps the id, and the file replaces the rest.
  const firstByUid = new Map(held.map((event) => [event.importUid, event]));

  const counts = { added: 0, changed: 0, unchanged: 0 };
  const unchangedIds = new Set();
  const rows = [];
  for (const read of events) {
    const old = firstByUid.get(read.importUid);
    const event = {
      ...read,
      ...audience,
      importName: name,
      id: old?.id ?? randomUUID(),
      editorIds: old?.editorIds,
    };
    const isSame = old && Object.keys(old).every((column) => isDeepStrictEqual(old[column], event[column]));
    counts[isSame ? 'unchanged' : old ? 'changed' : 'added'] += 1;
    if (isSame) unchangedIds.add(old.id);
    else rows.push(rowOf(ctx, event));
  }

  await removeEvents(
    ctx,
    held.map(({ id }) => id).filter((id) => !unchangedIds.has(id)),
  );
  for (let at = 0; at < rows.length; at += BATCH) {
    await ctx.db
      .insertInto('events')
      .values(rows.slice(at, at + BATCH))
      .execute();
  }
  const removed = withdrawnUids.filter((uid) => firstByUid.has(uid)).length;
  await audit(ctx, 'calendar.imported', name, { ...counts, removed });
  refreshEveryone(ctx);
  return { name, ...counts, removed, privateCount };
}

export const listImports = (ctx) =>
  ctx.db
    .selectFrom('events')
    .select(['importName as name', sql`count(*)`.as('events'), sql`max(updated_at)`.as('updatedAt')])
    .where('importName', 'is not', null)
    .groupBy('importName')
    .orderBy('importName')
    .execute();

export async function removeImport(ctx, name) {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('events')
    .where('importName', '=', name)
    .executeTakeFirst();
  const removed = Number(numDeletedRows);
  await audit(ctx, 'calendar.removed', name, { removed });
  refreshEveryone(ctx);
  return { removed };
}
