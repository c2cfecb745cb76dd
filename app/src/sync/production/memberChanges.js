import { pickOfMark, planMove } from '@portal/rules/production/moves.js';
import { groupsOf, idsOf } from '@portal/rules/production/steps.js';
import { pause } from '../../helpers/concurrency';
import { isOnline } from '../../redux/store';
import { cancelIfUnsent } from '../outbox/outbox';
import { membersNamed, queueChange, whoAt } from './pendingChanges';
import { answerTo, projectStore } from './projectStore';

const UNDO_REASON = 'Undo';
const ANSWER_WAIT = { times: 30, ms: 100 };

function queue(view, kind, route, members, { body, meta }) {
  return queueChange(view, {
    kind,
    path: `/projects/${view.project.id}/${route}`,
    body,
    meta,
    label: {
      key: `members.${members.length === 1 ? 'queuedOne' : 'queued'}.${kind}`,
      values: { count: members.length, mark: members[0].mark, stage: body.stage, project: view.project.code },
    },
  });
}

const queueMove = (view, members, body, meta) =>
  queue(view, 'move', 'stage-changes', members, { body, meta });

/** Which pieces "three more of this mark" moved is the server's choice, and worth a short wait. */
async function movedByServer(entry) {
  for (let tries = 0; tries < ANSWER_WAIT.times; tries += 1) {
    if (answerTo(entry.id) || entry.request.body.memberIds || !isOnline()) break;
    await pause(ANSWER_WAIT.ms);
  }
  return answerTo(entry.id)?.results.filter((result) => result.outcome === 'moved');
}

async function undoMove(entry, members) {
  if (await cancelIfUnsent(entry.id)) return;
  const moved =
    (await movedByServer(entry)) ?? members.map(({ id, stage }) => ({ memberId: id, from: stage }));
  const view = await projectStore(entry.meta.projectId).read();
  for (const group of groupsOf(moved, (result) => result.from)) {
    const pieces = membersNamed(
      view,
      group.map((result) => result.memberId),
    );
    // Judged as of the move itself, so that nobody else's later work is undone with it.
    const { seenVersion } = entry.request.body;
    const body = { memberIds: idsOf(pieces), stage: group[0].from, reason: UNDO_REASON, seenVersion };
    if (pieces.length > 0) await queueMove(view, pieces, body);
  }
}

/** Queues the move of those `members` that it would change. Resolves to `{moved, undo}`; a return has no undo. */
export async function moveMembers(view, members, stage, reason) {
  const { steps } = planMove(members, { stage, reason, seenVersion: view.version }, whoAt());
  const moved = steps.flatMap((step) => step.members);
  if (moved.length === 0) return { moved };
  const entry = await queueMove(view, moved, { memberIds: idsOf(moved), stage, reason });
  const isReturn = moved.some((member) => member.stage === 'shipped');
  return { moved, undo: isReturn ? undefined : () => undoMove(entry, moved) };
}

/** The same for `count` more pieces of a mark, which the server picks. */
export async function moveMoreOfMark(view, mark, count, stage) {
  const moved = pickOfMark(view.byMark(mark), stage, count);
  if (moved.length === 0) return { moved };
  const entry = await queueMove(
    view,
    moved,
    { mark, count: moved.length, stage },
    { pickedIds: idsOf(moved) },
  );
  return { moved, undo: () => undoMove(entry, moved) };
}

export const holdMembers = (view, members, reason) =>
  queue(view, 'hold', 'holds', members, { body: { memberIds: idsOf(members), reason } });

/** Lifts every hold, or those of `cause` or `holdIds`; then `stillHeld` says whether others remain. */
export const liftHolds = (view, members, { stillHeld, ...which } = {}) =>
  queue(view, 'lift', 'holds/lift', members, {
    body: { memberIds: idsOf(members), ...which },
    meta: { stillHeld },
  });
