import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { checkProject } from './projectLock.js';

const linesOf = (ctx, projectId) =>
  ctx.db
    .selectFrom('activity')
    .select([
      sql`id::text`.as('id'),
      'kind',
      'stage',
      'fromStage',
      'shipmentId',
      'reason',
      'details',
      'at',
      'byUserId',
    ])
    .select([
      sql`person_name(by_user_id)`.as('byName'),
      sql`(select load_no from shipments where id = shipment_id)`.as('loadNo'),
    ])
    .where('projectId', '=', projectId);

/** Oldest first, for a member that the caller has read. A policy would keep this search off its index. */
export const historyOfMember = (ctx, { projectId, serial }) =>
  ctx.elevated(() =>
    linesOf(ctx, projectId)
      .where(sql`serials @> array[${serial}::integer]`)
      .orderBy('activity.id')
      .execute(),
  );

const MOST_LISTED = 200;
const PIECE_BY_PIECE = ['put_on', 'taken_off', 'scanned', 'unloaded'];

/** Newest first: a project's actions, or with `shipmentId` everything that happened to that load. */
export function listActivity(ctx, projectId, { shipmentId, ...page }) {
  checkProject(ctx, projectId);
  const lines = linesOf(ctx, projectId)
    .select([
      sql`coalesce((details -> 'count')::integer, cardinality(serials))`.as('count'),
      sql`array(
        select mark from members where project_id = activity.project_id and serial = any (serials[1:20])
        group by mark order by min(order_key) limit 3)`.as('marks'),
      sql`case when cardinality(serials) <= ${MOST_LISTED} then serials else '{}' end`.as('serials'),
    ])
    // The line for a shipment's status already tells of these.
    .where(sql`(kind <> 'stage' or shipment_id is null)`);
  const chosen = shipmentId
    ? lines.where('shipmentId', '=', shipmentId)
    : lines.where('kind', 'not in', PIECE_BY_PIECE);
  return pageOf(chosen, page, ['activity.id'], 'desc');
}

/** Every change of stage by day. A member's changes stay in the order in which they were accepted. */
export async function readStageTimeline(ctx, projectId) {
  checkProject(ctx, projectId);
  const { rows } = await sql`
    select coalesce(json_agg(serial), '[]') as serials, coalesce(json_agg(day), '[]') as days,
      coalesce(json_agg(stage), '[]') as stages
    from (
      select serial, stage, max(day) over (partition by serial order by id) as day
      from (
        select id, stage, unnest(serials) as serial, (at at time zone ${ctx.user.timeZone})::date as day
        from activity
        where project_id = ${projectId} and stage is not null and (kind <> 'added' or stage <> 'planned')
      ) changes
      order by 3, id
    ) ordered`.execute(ctx.db);
  return rows[0];
}
