import { OFF_SHIPMENT, rankOf, stageFields } from './stages.js';
import { groupsOf, isQueued, judgeDistance, refused, wholeOrEach } from './steps.js';

/** 'moved', 'unchanged' or the code of a refusal, for `change`: `{stage, reason?, seenVersion?}`. */
function judgeMove(member, change, who) {
  if (member.retiredAt) return 'retired';
  const verdict = judgeDistance(rankOf(change.stage) - rankOf(member.stage), member, change, who);
  if (verdict !== 'moved') return verdict;
  if (change.stage === 'shipped') return 'shipped_by_departure';
  return member.stage === 'shipped' && !who.isEmployee ? 'employees_only' : 'moved';
}

function stepOf(members, { stage, reason }, who) {
  const { stage: fromStage, shipmentId } = members[0];
  const fields = stageFields(fromStage, stage, who);
  const line = { kind: 'stage', stage, fromStage, reason };
  if (fromStage !== 'shipped') return { members, fields, line };
  return { members, fields: { ...fields, ...OFF_SHIPMENT }, line: { ...line, kind: 'returned', shipmentId } };
}

/** The plan for moving these members. See steps.js. */
export function planMove(members, change, who) {
  const moving = [];
  const results = members.map((member) => {
    const verdict = judgeMove(member, change, who);
    const result = { memberId: member.id, outcome: verdict, from: member.stage };
    if (verdict === 'moved') moving.push(member);
    return verdict === 'moved' || verdict === 'unchanged'
      ? result
      : { ...result, outcome: 'refused', code: verdict };
  });
  const alike = groupsOf(moving, (member) => (member.stage === 'shipped' ? member.shipmentId : member.stage));
  return wholeOrEach(change, { steps: alike.map((group) => stepOf(group, change, who)), results });
}

/** The pieces of a mark that would go to `stage` next: not held before held, the most advanced first. */
export function pickOfMark(pieces, stage, count = Infinity) {
  return pieces
    .filter((piece) => piece.interchangeable && rankOf(piece.stage) < rankOf(stage))
    .sort((a, b) => a.held - b.held || rankOf(b.stage) - rankOf(a.stage) || a.serial - b.serial)
    .slice(0, count);
}

/** The plan for "so many more of this mark". A queued one moves as many as are left, and says `shortBy`. */
export function planMoveOfMark(pieces, change, who) {
  if (pieces.length === 0) return refused('unknown_mark');
  if (!pieces.some((piece) => piece.interchangeable)) return refused('not_interchangeable');
  const free = pieces.filter((piece) => judgeMove(piece, change, who) !== 'moved_back_since');
  const picked = pickOfMark(free, change.stage, change.count);
  const shortBy = change.count - picked.length;
  if (shortBy > 0 && !isQueued(change)) return refused('not_enough_pieces', { available: picked.length });
  return { ...planMove(picked, change, who), shortBy };
}
