import { sql } from 'kysely';

/**
 * Stores an alert for each person and tells their devices. `link` is a path in the app, such as
 * `/notices/<id>`; the app words the alert from `kind`, `title` and `params`.
 */
export async function sendAlert(ctx, userIds, { category, kind, title, params = {}, link }) {
  const { rows } = await ctx.elevated(() =>
    sql`
      insert into alerts (user_id, category, kind, title, params, link)
      select id, ${category}, ${kind}, ${title}, ${JSON.stringify(params)}, ${link}
      from users where id = any (${userIds}) and status = 'active'
      returning *`.execute(ctx.db),
  );
  for (const { userId, ...alert } of rows) ctx.live.toUsers([userId], alert, 'alert');
}
