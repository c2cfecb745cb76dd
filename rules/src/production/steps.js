/**
 * A rule answers with a plan, which the server stores and the phone lays over its copy while it waits:
 * `{steps, results, refusal?}`. A step is `{members, fields, line?}`: those members take those fields,
 * and `line` goes into the history. Every rule takes `who`: `{userId, isEmployee, at, day}`.
 */

export const refused = (code, details = {}) => ({ steps: [], results: [], refusal: { code, ...details } });

export const idsOf = (members) => members.map((member) => member.id);

/** Hermes has no Map.groupBy. */
export function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** A queued change names the project version that its author had seen. */
export const isQueued = (change) => change.seenVersion != null;

/** A queued change is judged member by member; any other is refused whole if one member is. */
export function wholeOrEach(change, plan) {
  const [first] = groupsOf(
    plan.results.filter((result) => result.outcome === 'refused'),
    (result) => result.code,
  );
  if (!first || isQueued(change)) return plan;
  return refused(first[0].code, { memberIds: first.map((result) => result.memberId) });
}

/**
 * Judges moving a member or a shipment `distance` places along its order: 'moved', 'unchanged' or the
 * code of a refusal. Only the server knows a record's `moves`, which are versions and never clock times.
 */
export function judgeDistance(distance, { moves = {} }, change, { userId }) {
  if (distance === 0) return 'unchanged';
  if (!isQueued(change)) return distance > 0 || change.reason ? 'moved' : 'reason_required';

  if (distance > 0) {
    return moves.backVersion > change.seenVersion && moves.backBy !== userId ? 'moved_back_since' : 'moved';
  }
  // With no reason its author meant forward, and it is already further.
  if (!change.reason) return 'unchanged';
  const lastByOthers = moves.by === userId ? moves.rivalVersion : moves.version;
  return lastByOthers > change.seenVersion ? 'moved_since' : 'moved';
}
