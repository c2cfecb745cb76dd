import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

/**
 * Stores an alert for each person and tells their devices. `link` is a path in the app, such as
 * `/notices/<id>`; the app words the alert from `kind`, `title` and `params`.
 */
export async function sendAlert(ctx, userIds, { category, kind, title, params = {}, link }) {
  const id = randomUUID();
  const { rows } = await ctx.elevated(() =>
    sql`
      with sent as (
        insert into alerts (id, user_id, category, kind, title, params, link, created_at)
        select ${id}, id, ${category}, ${kind}, ${title}, ${JSON.stringify(params)}, ${link}, ${ctx.now}
        from users where id = any (${userIds}) and status = 'active' order by id
        returning user_id)
      select to_json(array(select user_id from sent)) as ids`.execute(ctx.db),
  );
  const alert = { id, category, kind, title, params, link, readAt: null, createdAt: ctx.now.toISOString() };
  ctx.live.toUsers(rows[0].ids, alert, 'alert');
}
