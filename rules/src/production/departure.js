import { SHIPMENT_STATUSES } from './inputs.js';
import { hasLeft, isOnAnother, resultOf, stepsOff, whyNotLoadable } from './loading.js';
import { stageFields } from './stages.js';
import { groupsOf, idsOf, isQueued, judgeDistance, refused, wholeOrEach } from './steps.js';

export const statusRankOf = (status) => SHIPMENT_STATUSES.indexOf(status);

/** The members that a departure must ask about: none until scanning has begun. */
export const unscannedOf = (onLoad) =>
  onLoad.some((member) => member.scannedAt) ? onLoad.filter((member) => !member.scannedAt) : [];

function stageSteps(shipment, members, toOf, reason, who) {
  return groupsOf(members, (member) => `${member.stage} ${toOf(member)}`).map((group) => {
    const [fromStage, stage] = [group[0].stage, toOf(group[0])];
    return {
      members: group,
      fields: { ...stageFields(fromStage, stage, who), shipmentId: shipment.id },
      line: { kind: 'stage', stage, fromStage, shipmentId: shipment.id, reason },
    };
  });
}

/** A member that the author saw leave, but that is no longer on this load. */
function whyNotTaken(shipment, member, change) {
  const isClaimed = isOnAnother(shipment, member) && (member.scannedAt || !isQueued(change));
  return whyNotLoadable(member) ?? (isClaimed ? 'on_another_shipment' : null);
}

function planDeparture(shipment, onLoad, named, change, who) {
  const unscanned = unscannedOf(onLoad);
  if (unscanned.length > 0 && !change.unscanned && !change.leftIds) {
    return refused('unscanned_members', { memberIds: idsOf(unscanned) });
  }
  const leftIds = change.leftIds && new Set(change.leftIds);
  const isAboard = (member) =>
    member.scannedAt || (leftIds ? leftIds.has(member.id) : change.unscanned !== 'stay');
  const strays = named.filter((member) => member.shipmentId !== shipment.id);
  const taken = strays.filter((member) => !whyNotTaken(shipment, member, change));
  const leaving = [...onLoad.filter(isAboard), ...taken];
  const staying = onLoad.filter((member) => !isAboard(member));
  if (leaving.length === 0) return refused('empty_shipment');

  const held = leaving.filter((member) => member.held);
  // Only the server has a member's open `holds`. On a device, every hold is a known one.
  const isLater = (hold) => isQueued(change) && hold.version > change.seenVersion;
  const isSurprise = (hold) => isLater(hold) && !(change.reason && hold.byUserId === who.userId);
  const known = held.filter((member) => !member.holds?.every(isLater));
  if (known.length > 0 && !change.reason) return refused('held_members', { memberIds: idsOf(known) });

  return wholeOrEach(change, {
    steps: [
      ...stepsOff(staying, 'left_behind'),
      ...stepsOff(taken),
      ...stageSteps(shipment, leaving, () => 'shipped', change.reason, who),
    ],
    results: [
      ...leaving.map((member) => resultOf(member, 'shipped')),
      ...staying.map((member) => resultOf(member, 'left_behind')),
      ...strays.flatMap((member) => {
        const code = whyNotTaken(shipment, member, change);
        return code ? [resultOf(member, 'refused', code)] : [];
      }),
    ],
    changes: { departedAt: who.at, flagged: held.some((member) => member.holds?.some(isSurprise)) },
  });
}

/** Where a queued departure differs from one that reached the server first. Only a person can say which is right. */
function differences(shipment, onLoad, named) {
  const leftIds = new Set(idsOf(named));
  const stayed = onLoad.filter((member) => !member.scannedAt && !leftIds.has(member.id));
  const missed = named.filter((member) => member.shipmentId !== shipment.id);
  return [
    ...stayed.map((member) => resultOf(member, 'refused', 'departed_with_it')),
    ...missed.map((member) => resultOf(member, 'refused', 'departed_without_it')),
  ];
}

const planReversal = (shipment, onLoad, change, who) => ({
  steps: stageSteps(shipment, onLoad, (member) => member.stageBefore, change.reason, who),
  results: onLoad.map((member) => resultOf(member, 'restored')),
  changes: { departedAt: null, flagged: false },
});

/**
 * The plan (see steps.js) for a change of status, with the shipment's own `changes` unless nothing happens.
 * `named` is the members of `change.leftIds`.
 */
export function planStatus(shipment, onLoad, named, change, who) {
  const { status } = change;
  const verdict = judgeDistance(statusRankOf(status) - statusRankOf(shipment.status), shipment, change, who);
  const isSecond = isQueued(change) && change.leftIds && hasLeft(change) && hasLeft(shipment);
  let plan = { steps: [], results: isSecond ? differences(shipment, onLoad, named) : [] };
  if (verdict === 'unchanged') return plan;
  if (verdict !== 'moved') return refused(verdict);

  if (hasLeft(change) && !hasLeft(shipment)) plan = planDeparture(shipment, onLoad, named, change, who);
  if (hasLeft(shipment) && !hasLeft(change)) plan = planReversal(shipment, onLoad, change, who);
  if (plan.refusal) return plan;
  return {
    ...plan,
    changes: { ...plan.changes, status, deliveredAt: status === 'delivered' ? who.at : null },
  };
}
