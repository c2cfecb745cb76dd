import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { FILE_COLUMNS } from '#platform/files/records.js';
import { unavailable } from '#platform/refusals.js';

const namedSteps = sql`(
  select jsonb_agg(step || jsonb_build_object('approverName', person_name((step ->> 'approverId')::uuid)) order by place)
  from jsonb_array_elements(steps) with ordinality as line (step, place))`;

const selectApprovals = (db) =>
  db
    .selectFrom('approvals')
    .select(['id', 'type', 'title', 'requesterId', 'fields', 'attachmentKeys', 'status', 'createdAt'])
    .select([sql`person_name(requester_id)`.as('requesterName'), namedSteps.as('steps')]);

export async function readApproval(ctx, id) {
  const approval = await selectApprovals(ctx.db).where('id', '=', id).executeTakeFirstOrThrow(unavailable);
  const attachments = await ctx.db
    .selectFrom('files')
    .select(FILE_COLUMNS)
    .where('itemId', '=', id)
    .orderBy('createdAt')
    .execute();
  return { ...approval, attachments };
}

function inBox({ box, status }, userId) {
  if (box === 'mine') return (eb) => eb.and({ requesterId: userId, ...(status && { status }) });
  if (!status || status === 'pending') return (eb) => eb('waitingFor', '=', userId);
  return sql`steps @> ${JSON.stringify([{ approverId: userId, state: status }])}`;
}

/** The inbox holds what waits for the caller; with a status, what the caller approved or rejected. */
export const listApprovals = (ctx, query) =>
  pageOf(selectApprovals(ctx.db).where(inBox(query, ctx.user.id)), query, ['createdAt', 'id'], 'desc');
