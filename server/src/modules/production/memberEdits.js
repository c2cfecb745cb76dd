import { idsOf } from '#rules/production/steps.js';
import { findMember, inMarkOrder, membersWhere, readMember } from './memberReads.js';
import { addMembers, editMembers } from './memberWrites.js';
import { isAmong, namedMembers, refusalOf } from './plans.js';
import { lockProject } from './projectLock.js';

export async function addByHand(ctx, project, { quantity, ...member }) {
  const added = await addMembers(ctx, project, Array(quantity).fill(member));
  return {
    items: await inMarkOrder(membersWhere(ctx, { projectId: project.id }).where(isAmong(idsOf(added)))),
  };
}

export async function editByHand(ctx, memberId, changes) {
  const project = await lockProject(ctx, (await findMember(ctx, memberId)).projectId);
  const member = await findMember(ctx, memberId);
  if (member.retiredAt) throw refusalOf({ code: 'retired' });
  // What a person typed is neither a made-up name nor an estimate.
  const isTyped = (name) => ![undefined, member[name]].includes(changes[name]);
  const typed = {
    ...(isTyped('mark') && { interchangeable: true }),
    ...(isTyped('weightKg') && { weightEstimated: false }),
  };
  await editMembers(ctx, project, [{ ...changes, ...typed, id: memberId }]);
  return readMember(ctx, memberId);
}

export async function setPlan(ctx, project, { memberIds, ...changes }) {
  const members = await namedMembers(ctx, project, memberIds);
  await editMembers(
    ctx,
    project,
    members.map(({ id }) => ({ ...changes, id })),
  );
}
