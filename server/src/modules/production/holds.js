import { sql } from 'kysely';
import { groupsOf, idsOf, isQueued, wholeOrEach } from '#rules/production/steps.js';
import { carryOut, isAmong, namedMembers, recordLine, whoOf } from './plans.js';

const openHolds = (ctx, members) =>
  ctx.db
    .selectFrom('holds')
    .select(['id', 'memberId', 'cause', 'key', 'version', 'byUserId'])
    .where(isAmong(idsOf(members), 'memberId'))
    .where('liftedAt', 'is', null)
    .execute();

/** The same members, of which the held ones have their open `holds`. */
export async function withHolds(ctx, members) {
  const held = members.filter((member) => member.held);
  if (held.length === 0) return members;
  const groups = groupsOf(await openHolds(ctx, held), (hold) => hold.memberId);
  const byMember = new Map(groups.map((holds) => [holds[0].memberId, holds]));
  return members.map((member) => ({ ...member, holds: byMember.get(member.id) }));
}

// The next two take the `project` of lockProject, and give a result for each member.

/** `hold` is `{memberIds, cause, reason, key?, at?}`. A hold with the same cause and key is replaced. */
export async function setHolds(ctx, project, hold) {
  const { cause, key, reason } = hold;
  const who = whoOf(ctx, hold);
  const named = await namedMembers(ctx, project, hold.memberIds);
  const members = named.filter((member) => !member.retiredAt);
  const results = named.map(({ id: memberId, retiredAt }) =>
    retiredAt ? { memberId, outcome: 'refused', code: 'retired' } : { memberId, outcome: 'held' },
  );
  const steps = [{ members, fields: { held: true }, line: { kind: 'held', reason, details: { cause } } }];
  await carryOut(ctx, project, wholeOrEach(hold, { steps, results }), who);
  await sql`
    insert into holds (project_id, member_id, cause, key, reason, at, by_user_id, version)
    select ${project.id}, unnest(${idsOf(members)}::uuid[]), ${cause}, ${key}, ${reason}, ${who.at}, ${who.userId},
      ${project.version}
    on conflict (member_id, cause, key) where lifted_at is null do update
      set (reason, at, by_user_id, version) = (excluded.reason, excluded.at, excluded.by_user_id, excluded.version)
  `.execute(ctx.db);
  return results;
}

/**
 * `lift` is `{memberIds, reason?, at?}`, narrowed by any of `cause`, `keys` and `holdIds`. A queued one
 * leaves a hold that someone else set after its author last saw the project.
 */
export async function liftHolds(ctx, project, lift) {
  const who = whoOf(ctx, lift);
  const members = await namedMembers(ctx, project, lift.memberIds);
  const open = await openHolds(ctx, members);

  const holdIds = lift.holdIds && new Set(lift.holdIds);
  const isMeant = ({ id, cause, key }) =>
    (lift.cause ?? cause) === cause && (lift.keys?.includes(key) ?? true) && (holdIds?.has(id) ?? true);
  const isUnseen = (hold) =>
    isQueued(lift) && hold.version > lift.seenVersion && hold.byUserId !== who.userId;
  const isLifted = (hold) => isMeant(hold) && !isUnseen(hold);
  const having = (holds) => new Set(holds.map((hold) => hold.memberId));
  const among = (ids) => members.filter((member) => ids.has(member.id));

  const lifted = open.filter(isLifted);
  await ctx.db
    .updateTable('holds')
    .set({ liftedAt: who.at })
    .where(isAmong(idsOf(lifted)))
    .execute();
  for (const group of groupsOf(lifted, (hold) => hold.cause)) {
    const line = { kind: 'lifted', reason: lift.reason, details: { cause: group[0].cause } };
    await recordLine(ctx, project, among(having(group)), line, who);
  }

  const [eased, stillHeld] = [having(lifted), having(open.filter((hold) => !isLifted(hold)))];
  const steps = groupsOf(among(eased), (member) => stillHeld.has(member.id)).map((group) => ({
    members: group,
    fields: { held: stillHeld.has(group[0].id) },
  }));
  await carryOut(ctx, project, { steps }, who);

  const unseen = having(open.filter((hold) => isMeant(hold) && isUnseen(hold)));
  return members.map(({ id: memberId }) =>
    unseen.has(memberId)
      ? { memberId, outcome: 'refused', code: 'held_since' }
      : { memberId, outcome: eased.has(memberId) ? 'lifted' : 'unchanged' },
  );
}
