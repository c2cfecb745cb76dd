import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { againstRule, invalidField } from '#platform/refusals.js';
import { audit } from '../accounts/audit.js';
import { canApprove, checkLine } from './approvers.js';
import { lockPending } from './decide.js';
import { alertAbout, refreshLine, saveStanding } from './routing.js';

// A company admin is not on the line, so they learn who is stuck on whom and nothing of the content.
const stalledSteps = (db) =>
  db
    .selectFrom('approvals')
    .crossJoin(sql`jsonb_array_elements(steps) with ordinality`.as(sql`line (step, place)`))
    .innerJoin('users', (join) => join.on(sql`users.id = (step ->> 'approverId')::uuid`))
    .select(['approvals.id', 'type', 'approvals.createdAt', 'users.name as approverName', 'place as step'])
    .select(sql`person_name(requester_id)`.as('requesterName'))
    .where(sql`waiting_for is not null and step ->> 'state' in ('pending', 'waiting') and not ${canApprove}`);

export const listStalled = (ctx, query) =>
  ctx.elevated(() => pageOf(stalledSteps(ctx.db), query, ['approvals.createdAt', 'approvals.id', 'place']));

export const reassignStep = (ctx, id, { step, approverId }) =>
  ctx.elevated(async () => {
    const approval = await lockPending(ctx, id);
    const thisStep = stalledSteps(ctx.db).where('approvals.id', '=', id).where('place', '=', step);
    const stalled = await thisStep.executeTakeFirstOrThrow(() =>
      againstRule('not_stalled', 'Only a step whose approver can no longer approve is reassigned.'),
    );
    await checkLine(ctx, approval.requesterId, [approverId]);
    if (approval.approverIds.includes(approverId)) {
      throw invalidField('approverId', 'already_on_line', 'This person is already on the line.');
    }

    const steps = approval.steps.with(step - 1, { ...approval.steps[step - 1], approverId });
    await saveStanding(ctx, id, { status: 'pending', steps });
    if (steps[step - 1].state === 'pending')
      await alertAbout(ctx, approval, approverId, 'waiting', stalled.requesterName);
    const successor = await ctx.db
      .selectFrom('users')
      .select('name')
      .where('id', '=', approverId)
      .executeTakeFirstOrThrow();
    await audit(ctx, 'step_reassigned', stalled.requesterName, {
      step,
      from: stalled.approverName,
      to: successor.name,
    });
    refreshLine(ctx, { ...approval, steps });
    return { id, step, approverId };
  });
