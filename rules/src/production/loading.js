import { OFF_SHIPMENT, rankOf } from './stages.js';
import { groupsOf, isQueued, refused, wholeOrEach } from './steps.js';

// Plans (see steps.js) for what is on a load before it leaves. `onLoad` is the shipment's members.

export const hasLeft = ({ status }) => status === 'departed' || status === 'delivered';

export const isOnAnother = (shipment, member) =>
  member.shipmentId != null && member.shipmentId !== shipment.id;

/** Why a member can go on no truck, if so. */
export function whyNotLoadable(member) {
  if (member.retiredAt) return 'retired';
  return member.stage === 'shipped' ? 'already_shipped' : null;
}

export const isReadyToShip = (member) => member.stage === 'inspected' && !member.held && !member.shipmentId;

/** What the yard should know before this member leaves. None of it refuses a scan. */
export const warningsOf = (member) =>
  [member.held && 'held', rankOf(member.stage) < rankOf('inspected') && 'not_inspected'].filter(Boolean);

export const resultOf = (member, outcome, code) => ({ memberId: member.id, outcome, ...(code && { code }) });

/** Takes members off whichever loads they are on, with a line in the history of each. */
export const stepsOff = (members, kind = 'taken_off') =>
  groupsOf(
    members.filter((member) => member.shipmentId),
    (member) => member.shipmentId,
  ).map((group) => ({
    members: group,
    fields: OFF_SHIPMENT,
    line: { kind, shipmentId: group[0].shipmentId },
  }));

const stepOn = (shipmentId, members) => ({
  members,
  fields: { shipmentId, scannedAt: null },
  line: { kind: 'put_on', shipmentId },
});

const having = (members, results, outcome) =>
  members.filter((_, index) => results[index].outcome === outcome);

export function planLoadChange(shipment, { add, remove }, change) {
  if (hasLeft(shipment)) return refused('shipment_departed');
  const added = add.map((member) => {
    const code = whyNotLoadable(member) ?? (isOnAnother(shipment, member) ? 'on_another_shipment' : null);
    if (code) return resultOf(member, 'refused', code);
    return resultOf(member, member.shipmentId ? 'unchanged' : 'added');
  });
  const removed = remove.map((member) => {
    if (member.shipmentId !== shipment.id) return resultOf(member, 'unchanged');
    return member.scannedAt ? resultOf(member, 'refused', 'already_scanned') : resultOf(member, 'removed');
  });
  const steps = [
    stepOn(shipment.id, having(add, added, 'added')),
    ...stepsOff(having(remove, removed, 'removed')),
  ];
  return wholeOrEach(change, { steps, results: [...added, ...removed] });
}

/** The planned piece that `member` would stand in for: the one least fit to go. */
function pieceToDisplace(member, waiting) {
  if (!member.interchangeable) return undefined;
  return waiting
    .filter((piece) => piece.interchangeable && !piece.scannedAt && piece.mark === member.mark)
    .sort((a, b) => b.held - a.held || rankOf(a.stage) - rankOf(b.stage) || b.serial - a.serial)[0];
}

/**
 * What scanning a member onto a truck does: 'scanned' as planned, 'swapped' for `displaced`, 'added' to the
 * plan, 'unchanged', or 'refused' with a `code`.
 */
export function judgeScan(shipment, onLoad, member, change = {}) {
  if (member.shipmentId === shipment.id) return { outcome: member.scannedAt ? 'unchanged' : 'scanned' };
  const code = whyNotLoadable(member);
  if (code) return { outcome: 'refused', code };

  const displaced = pieceToDisplace(member, onLoad);
  // A queued scan is a fact, which outranks a plan but not another truck's scan.
  const isClaimed = member.scannedAt || (member.shipmentId && !displaced && !isQueued(change));
  if (isClaimed && !change.take) return { outcome: 'refused', code: 'on_another_shipment' };
  return displaced ? { outcome: 'swapped', displaced } : { outcome: 'added' };
}

export function planScan(shipment, onLoad, members, change, who) {
  // A scan that waited for a signal may still confirm what left with the truck.
  const confirms = isQueued(change) && members.every((member) => member.shipmentId === shipment.id);
  if (hasLeft(shipment) && !confirms) return refused('shipment_departed');
  const inHand = new Set(members.map((member) => member.id));
  let waiting = onLoad.filter((piece) => !inHand.has(piece.id));
  const [steps, loaded] = [[], []];

  const results = members.map((member) => {
    const { outcome, code, displaced } = judgeScan(shipment, waiting, member, change);
    if (outcome === 'refused' || outcome === 'unchanged') return resultOf(member, outcome, code);
    loaded.push(member);
    if (outcome !== 'scanned') steps.push(...stepsOff([member]));
    if (displaced) {
      waiting = waiting.filter((piece) => piece !== displaced);
      steps.push(...stepsOff([displaced]));
      // The other load still needs a piece of this mark.
      if (member.shipmentId) steps.push(stepOn(member.shipmentId, [displaced]));
    }
    return resultOf(member, outcome);
  });
  const shipmentId = shipment.id;
  steps.push({
    members: loaded,
    fields: { shipmentId, scannedAt: who.at },
    line: { kind: 'scanned', shipmentId },
  });
  return wholeOrEach(change, { steps, results });
}

export function planUnload(shipment, members, change) {
  if (hasLeft(shipment)) return refused('shipment_departed');
  const results = members.map((member) =>
    resultOf(member, member.shipmentId === shipment.id && member.scannedAt ? 'unloaded' : 'unchanged'),
  );
  const step = {
    members: having(members, results, 'unloaded'),
    fields: change.remove ? OFF_SHIPMENT : { scannedAt: null },
    line: { kind: 'unloaded', shipmentId: shipment.id },
  };
  return { steps: [step], results };
}

export const planCancel = (shipment, onLoad) =>
  hasLeft(shipment) ? refused('shipment_departed') : { steps: stepsOff(onLoad), results: [] };
