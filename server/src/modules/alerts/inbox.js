import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';

const KEPT_DAYS = 90;
// A badge shows "99+", so counting stops here.
const MOST_COUNTED = 100;

function tellOwners(ctx, alerts) {
  ctx.live.toUsers([...new Set(alerts.map((alert) => alert.userId))], { topic: 'notifications' });
  return alerts.length;
}

const among = (column, values) => sql`${sql.ref(column)} = any (${values})`;

export function listAlerts(ctx, { unread, category, ...page }) {
  let query = ctx.db
    .selectFrom('alerts')
    .select(['id', 'category', 'kind', 'title', 'params', 'link', 'readAt', 'createdAt']);
  if (unread) query = query.where('readAt', 'is', null);
  if (category) query = query.where('category', '=', category);
  return pageOf(query, page, ['createdAt', 'id'], 'desc');
}

export async function countUnreadAlerts(ctx) {
  const unread = ctx.db.selectFrom('alerts').select('userId').where('readAt', 'is', null).limit(MOST_COUNTED);
  const { rows } = await sql`select count(*) from ${unread} unread`.execute(ctx.db);
  return rows[0].count;
}

async function markRead(ctx, condition) {
  const query = ctx.db.updateTable('alerts').set({ readAt: ctx.now }).where('readAt', 'is', null);
  return tellOwners(
    ctx,
    await query.where('userId', '=', ctx.user.id).where(condition).returning('userId').execute(),
  );
}

export const readAlert = (ctx, id) => markRead(ctx, sql`id = ${id}`);

/** `until` spares what arrived while this request waited for a signal. */
export const readAlertsUntil = (ctx, until = ctx.now) => markRead(ctx, sql`created_at <= ${until}`);

/** Marks the caller's alerts as read once they have seen the item, or items, by another way. */
export const readAlertsAbout = (ctx, links) => markRead(ctx, among('link', [links].flat()));

/** Takes an item's alerts from everyone but `keep`, when they may no longer see it. */
export async function removeAlertsAbout(ctx, link, { keep = [] } = {}) {
  const query = ctx.db
    .deleteFrom('alerts')
    .where('link', '=', link)
    .where(sql`not ${among('userId', keep)}`);
  tellOwners(ctx, await ctx.elevated(() => query.returning('userId').execute()));
}

export async function retitleAlertsAbout(ctx, link, title) {
  const query = ctx.db.updateTable('alerts').set({ title }).where('link', '=', link);
  tellOwners(ctx, await ctx.elevated(() => query.returning('userId').execute()));
}

export const removeOldAlerts = (ctx) =>
  ctx.db
    .deleteFrom('alerts')
    .where(sql`created_at < request_time() - make_interval(days => ${KEPT_DAYS})`)
    .execute();

export async function setPushEnabled(ctx, changes) {
  const { pushEnabled } = await ctx.db
    .updateTable('users')
    .set({ pushEnabled: sql`push_enabled || ${JSON.stringify(changes)}::jsonb` })
    .where('id', '=', ctx.user.id)
    .returning('pushEnabled')
    .executeTakeFirstOrThrow();
  ctx.live.toUsers([ctx.user.id], { topic: 'me' });
  return pushEnabled;
}
