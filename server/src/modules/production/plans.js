import { sql } from 'kysely';
import { readInBulk } from '#platform/database/json.js';
import { againstRule, forbidden, unavailable } from '#platform/refusals.js';
import { dateIn } from '#rules/common/dates.js';
import { rankOf } from '#rules/production/stages.js';
import { auditOverride } from './overrides.js';

const MESSAGES = {
  reason_required: 'Going back needs a reason.',
  shipped_by_departure: 'A member becomes shipped when its shipment departs.',
  retired: 'A retired member cannot be changed.',
  unknown_mark: 'This project has no member with that mark.',
  not_interchangeable: 'Pieces with this name can differ, so choose them one by one.',
  not_enough_pieces: 'Fewer pieces of this mark are left to move.',
  moved_back_since: 'Someone moved this back after you last saw it.',
  moved_since: 'Someone moved this after you last saw it.',
  already_shipped: 'A member has already been shipped.',
  on_another_shipment: 'A member is on another shipment.',
  already_scanned: 'A member is already on the truck. Unload it first.',
  shipment_departed: 'This shipment has departed.',
  empty_shipment: 'A shipment cannot depart with no members.',
  unscanned_members: 'Some members were not scanned. Say whether they left or stay behind.',
  held_members: 'A member is on hold. Lift the hold, or give a reason to depart with it.',
};

export function refusalOf({ code, ...details }) {
  if (code === 'employees_only') return forbidden(code, 'Only an employee may do this.');
  return againstRule(code, MESSAGES[code], details);
}

export function checkEmployee(ctx) {
  if (ctx.user.kind !== 'employee') throw refusalOf({ code: 'employees_only' });
}

/** Who makes a change, and when. A queued change keeps its time, unless its phone's clock runs ahead. */
export function whoOf(ctx, { at } = {}) {
  const time = at && new Date(at) < ctx.now ? new Date(at) : ctx.now;
  const { id: userId, kind, timeZone } = ctx.user;
  return { userId, isEmployee: kind === 'employee', at: time.toISOString(), day: dateIn(time, timeZone) };
}

const JUDGED = {
  own: ['id', 'serial', 'mark', 'scannedAt'],
  alike: ['interchangeable', 'stage', 'stageBefore', 'held', 'shipmentId', 'retiredAt', 'moves'],
};

/** The members of a locked project that meet `condition`, with what the rules judge them by. */
export const judgedMembers = (ctx, project, condition) =>
  readInBulk(ctx.db.selectFrom('members').where('projectId', '=', project.id).where(condition), JUDGED);

export const isAmong = (ids, column = 'id') => sql`${sql.ref(column)} = any (${ids}::uuid[])`;

/** In the order asked for, each once. An id from elsewhere refuses the request. */
export async function namedMembers(ctx, project, memberIds) {
  const ids = [...new Set(memberIds)];
  if (ids.length === 0) return [];
  const found = await judgedMembers(ctx, project, isAmong(ids));
  if (found.length < ids.length) throw unavailable();
  const byId = new Map(found.map((member) => [member.id, member]));
  return ids.map((id) => byId.get(id));
}

// As text, which spares the driver quoting each number.
const serialsOf = (members) => `{${members.map((member) => member.serial)}}`;

export const afterMove = (project, who, back, moves = sql`moves`) =>
  sql`after_move(${moves}, ${project.version}, ${who.userId}, ${back})`;

/** Members mostly move in the batch that they last moved in, so the first one's result serves for many. */
function afterMoveOfMany(project, who, [first], stage) {
  const back = rankOf(stage) < rankOf(first.stage);
  const usual = sql`${JSON.stringify(first.moves ?? {})}::jsonb`;
  return sql`case when moves = ${usual} then (select ${afterMove(project, who, back, usual)})
    else ${afterMove(project, who, back)} end`;
}

/** Adds a line to the history of a project, of these members, and of `line.shipmentId`. */
export function recordLine(
  ctx,
  project,
  members,
  { kind, stage, fromStage, shipmentId, reason, details },
  who,
) {
  return sql`
    insert into activity (project_id, serials, kind, stage, from_stage, shipment_id, reason, details, at, by_user_id)
    values (${project.id}, ${serialsOf(members)}, ${kind}, ${stage}, ${fromStage}, ${shipmentId},
      ${reason || null}, ${JSON.stringify(details ?? {})}, ${who?.at ?? ctx.now}, ${ctx.user?.id})`.execute(
    ctx.db,
  );
}

/** Stores a rule's plan, or throws its refusal. */
export async function carryOut(ctx, project, { steps, refusal }, who) {
  if (refusal) throw refusalOf(refusal);
  for (const { members, fields, line } of steps) {
    if (members.length === 0) continue;
    const moves = fields.stage && afterMoveOfMany(project, who, members, fields.stage);
    await ctx.db
      .updateTable('members')
      .set({ ...fields, moves, version: project.version })
      .where('projectId', '=', project.id)
      .where(sql`serial = any (${serialsOf(members)}::integer[])`)
      .execute();
    if (line) await recordLine(ctx, project, members, line, who);
    if (line) await auditOverride(ctx, project, members, line);
  }
}
