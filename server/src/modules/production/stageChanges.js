import { sql } from 'kysely';
import { markOrderKey } from '#rules/production/marks.js';
import { planMove, planMoveOfMark } from '#rules/production/moves.js';
import { carryOut, judgedMembers, namedMembers, whoOf } from './plans.js';

const piecesOf = (ctx, project, mark) =>
  judgedMembers(ctx, project, sql`retired_at is null and order_key = ${markOrderKey(mark)}`);

/** Moves `memberIds`, or `count` more of `mark`, in the `project` of lockProject. */
export async function changeStages(ctx, project, change) {
  const who = whoOf(ctx, change);
  const plan = change.memberIds
    ? planMove(await namedMembers(ctx, project, change.memberIds), change, who)
    : planMoveOfMark(await piecesOf(ctx, project, change.mark), change, who);
  await carryOut(ctx, project, plan, who);
  return { version: project.version, results: plan.results, shortBy: plan.shortBy ?? 0 };
}
