import { idsOf } from '@portal/rules/production/steps.js';
import { newId } from '../../libs/ids';
import { cancelIfUnsent } from '../outbox/outbox';
import { queueChange } from './pendingChanges';
import { projectStore } from './projectStore';

function queue(view, shipment, kind, { route = '', members = [], body, ...request }) {
  const values = { count: members.length, mark: members[0]?.mark, status: body?.status };
  return queueChange(view, {
    kind,
    path: `/shipments/${shipment.id}${route}`,
    body,
    ...request,
    meta: { shipmentId: shipment.id },
    label: {
      key: `shipments.queued.${kind}`,
      values: { ...values, to: shipment.truckNo || shipment.destination, project: view.project.code },
    },
  });
}

/** An Undo that withdraws the entry if it can, and otherwise queues `opposite` on the project as it is then. */
const undoOf = (entry, opposite) => async () => {
  if (!(await cancelIfUnsent(entry.id))) await opposite(await projectStore(entry.meta.projectId).read());
};

/** Resolves to the id, which is chosen here so that the load can be scanned before the server knows of it. */
export async function planLoad(view, fields, members) {
  const body = { ...fields, id: newId(), projectId: view.project.id, memberIds: idsOf(members) };
  await queue(view, body, 'planLoad', { path: '/shipments', body });
  return body.id;
}

export const editLoad = (view, shipment, body) =>
  queue(view, shipment, 'editLoad', { method: 'PATCH', body });

export const cancelLoad = (view, shipment) => queue(view, shipment, 'cancelLoad', { method: 'DELETE' });

/** Resolves to its Undo, as the two below do. */
export async function changeLoad(view, shipment, { add = [], remove = [] }) {
  const body = { add: idsOf(add), remove: idsOf(remove) };
  const entry = await queue(view, shipment, 'changeLoad', {
    route: '/members',
    members: [...add, ...remove],
    body,
  });
  return undoOf(entry, (now) => changeLoad(now, shipment, { add: remove, remove: add }));
}

/** `outcome` is what judgeScan said: undoing an extra member also takes it off the plan again. */
export async function scanOnto(view, shipment, members, { take, outcome } = {}) {
  const body = { memberIds: idsOf(members), take };
  const entry = await queue(view, shipment, 'scan', { route: '/scans', members, body });
  return undoOf(entry, (now) => unload(now, shipment, members, outcome === 'added'));
}

export async function unload(view, shipment, members, remove) {
  const body = { memberIds: idsOf(members), remove };
  const entry = await queue(view, shipment, 'unload', { route: '/unload', members, body });
  return undoOf(entry, (now) => scanOnto(now, shipment, members));
}

/** `change` is `{status, reason?, leftIds?}`. Resolves to its Undo. */
export async function changeStatus(view, shipment, change) {
  const entry = await queue(view, shipment, 'status', { route: '/status', body: change });
  const back = { status: shipment.status, reason: 'Undo', seenVersion: entry.request.body.seenVersion };
  return undoOf(entry, (now) => changeStatus(now, shipment, back));
}
