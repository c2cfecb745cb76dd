import { dateIn } from '@portal/rules/common/dates.js';
import { holdReason } from '@portal/rules/field/inspections.js';
import { nameKey } from '@portal/rules/field/names.js';
import { planMove } from '@portal/rules/production/moves.js';
import { currentUser } from '../../redux/store';
import { enqueue } from '../outbox/outbox';
import { membersNamed, SHIPMENT_PLANS } from './shipmentPlans';

export const KIND_PREFIX = 'production.';
export const INSPECTION_KIND = `${KIND_PREFIX}inspect`;

export { membersNamed };

/**
 * How each kind of queued change shows before the server has it: `(view, body, who, meta)` gives a
 * rule's plan, and may add `shipments`, the project's whole list as it will be.
 */
const PLANS = {
  ...SHIPMENT_PLANS,

  // "Three more of this mark" shows on the pieces that were next when it was asked for.
  move: (view, body, who, meta) => planMove(membersNamed(view, body.memberIds ?? meta.pickedIds), body, who),

  hold(view, { memberIds, reason }) {
    const line = { kind: 'held', reason, details: { cause: 'person' } };
    return { steps: [{ members: membersNamed(view, memberIds), fields: { held: true }, line }] };
  },

  // A pass lifts nothing here: only the server knows what else holds the member.
  inspect(view, inspection) {
    if (inspection.result === 'pass') return { steps: [] };
    const line = { kind: 'held', reason: holdReason(inspection), details: { cause: 'inspection' } };
    return { steps: [{ members: membersNamed(view, [inspection.memberId]), fields: { held: true }, line }] };
  },

  lift(view, { memberIds, holdIds, cause, reason }, _who, { stillHeld = false }) {
    const members = membersNamed(view, memberIds).filter((member) => member.held);
    return {
      steps: [{ members, fields: { held: stillHeld }, line: { kind: 'lifted', reason, holdIds, cause } }],
    };
  },
};

/** Of one item's queued inspections only the last decides, so a pass takes back an unsent fail. */
export function withoutSuperseded(entries) {
  const itemOf = ({ request: { body } }) => `${body.memberId} ${nameKey(body.item)}`;
  const inspections = entries.filter(({ kind }) => kind === INSPECTION_KIND);
  const last = new Map(inspections.map((entry) => [itemOf(entry), entry]));
  return entries.filter((entry) => entry.kind !== INSPECTION_KIND || last.get(itemOf(entry)) === entry);
}

/** The `who` that the rules take, for a change made at `at`. */
export function whoAt(at = new Date().toISOString()) {
  const { id, kind, company } = currentUser();
  return { userId: id, isEmployee: kind === 'employee', at, day: dateIn(at, company.timeZone) };
}

export function planFor(view, { kind, request: { body }, meta }) {
  return PLANS[kind.slice(KIND_PREFIX.length)](view, body, whoAt(body.at), meta);
}

/**
 * Queues a change to the project in `view`; `kind` is a key of PLANS. The body gets the time and the
 * version that its author saw, and a project's changes are sent in the order in which they were made.
 */
export function queueChange(view, { kind, method = 'POST', path, body, meta, topics = [], ...entry }) {
  const projectId = view.project.id;
  return enqueue({
    ...entry,
    kind: KIND_PREFIX + kind,
    request: { method, path, body: { at: new Date().toISOString(), seenVersion: view.version, ...body } },
    subject: projectId,
    topics: [{ topic: 'projects', projectId, shownOnly: true }, ...topics],
    meta: { ...meta, projectId },
  });
}
