import { againstRule, unavailable } from '#platform/refusals.js';
import { planStatus, statusRankOf } from '#rules/production/departure.js';
import { planCancel, planLoadChange, planScan, planUnload } from '#rules/production/loading.js';
import { withHolds } from './holds.js';
import {
  afterMove,
  carryOut,
  checkEmployee,
  judgedMembers,
  namedMembers,
  recordLine,
  whoOf,
} from './plans.js';
import { lockProject } from './projectLock.js';
import { readShipment } from './shipmentReads.js';

/** A shipment under its project's lock, and what can be done to it there. */
async function openLoad(ctx, project, shipmentId, change) {
  const shipment = await ctx.db
    .selectFrom('shipments')
    .selectAll()
    .where('id', '=', shipmentId)
    .executeTakeFirst();
  if (shipment.cancelledAt) throw againstRule('shipment_cancelled', 'This shipment was cancelled.');
  const who = whoOf(ctx, change);
  return {
    shipment,
    who,
    members: () => judgedMembers(ctx, project, (eb) => eb('shipmentId', '=', shipmentId)),
    named: (memberIds = []) => namedMembers(ctx, project, memberIds),
    carryOut: (plan) => carryOut(ctx, project, plan, who),
    async write(fields, line) {
      const isBack = fields.status && statusRankOf(fields.status) < statusRankOf(shipment.status);
      const moves = fields.status && afterMove(project, who, isBack);
      const row = { ...fields, moves, version: project.version };
      await ctx.db.updateTable('shipments').set(row).where('id', '=', shipmentId).execute();
      await recordLine(ctx, project, [], { ...line, shipmentId }, who);
    },
    answer: async (results) => ({
      ...(await readShipment(ctx, shipmentId)),
      version: project.version,
      results,
    }),
  };
}

async function lockLoad(ctx, shipmentId, change) {
  checkEmployee(ctx);
  const found = await ctx.db
    .selectFrom('shipments')
    .select('projectId')
    .where('id', '=', shipmentId)
    .executeTakeFirst();
  if (!found) throw unavailable();
  return openLoad(ctx, await lockProject(ctx, found.projectId), shipmentId, change);
}

async function finish(load, plan) {
  await load.carryOut(plan);
  return load.answer(plan.results);
}

async function changeMembers(load, change) {
  const members = { add: await load.named(change.add), remove: await load.named(change.remove) };
  return finish(load, planLoadChange(load.shipment, members, change));
}

export async function planShipment(ctx, { memberIds, at, seenVersion, ...fields }) {
  const project = await lockProject(ctx, fields.projectId);
  const { lastLoadNo } = await ctx.db
    .updateTable('projects')
    .set((eb) => ({ lastLoadNo: eb('lastLoadNo', '+', 1) }))
    .where('id', '=', project.id)
    .returning('lastLoadNo')
    .executeTakeFirst();
  const { id } = await ctx.db
    .insertInto('shipments')
    .values({ ...fields, loadNo: lastLoadNo, version: project.version })
    .returning('id')
    .executeTakeFirst();

  const load = await openLoad(ctx, project, id, { at });
  await recordLine(ctx, project, [], { kind: 'load_planned', shipmentId: id }, load.who);
  return changeMembers(load, { add: memberIds, seenVersion });
}

export async function editShipment(ctx, shipmentId, changes) {
  const load = await lockLoad(ctx, shipmentId);
  const fields = Object.keys(changes).filter((name) => changes[name] !== load.shipment[name]);
  if (fields.length > 0) await load.write(changes, { kind: 'load_edited', details: { fields } });
  return load.answer([]);
}

export async function cancelShipment(ctx, shipmentId) {
  const load = await lockLoad(ctx, shipmentId);
  const answer = await finish(load, planCancel(load.shipment, await load.members()));
  await load.write({ cancelledAt: ctx.now }, { kind: 'load_cancelled' });
  return answer;
}

export const changeLoad = async (ctx, shipmentId, change) =>
  changeMembers(await lockLoad(ctx, shipmentId, change), change);

export async function scanOnto(ctx, shipmentId, change) {
  const load = await lockLoad(ctx, shipmentId, change);
  const scanned = await load.named(change.memberIds);
  return finish(load, planScan(load.shipment, await load.members(), scanned, change, load.who));
}

export async function unloadFrom(ctx, shipmentId, change) {
  const load = await lockLoad(ctx, shipmentId, change);
  return finish(load, planUnload(load.shipment, await load.named(change.memberIds), change));
}

export async function changeStatus(ctx, shipmentId, change) {
  const load = await lockLoad(ctx, shipmentId, change);
  const plan = planStatus(
    load.shipment,
    await withHolds(ctx, await load.members()),
    await withHolds(ctx, await load.named(change.leftIds)),
    change,
    load.who,
  );
  await load.carryOut(plan);
  if (plan.changes) {
    const count = plan.results.filter(
      ({ outcome }) => outcome === 'shipped' || outcome === 'restored',
    ).length;
    const details = { status: change.status, fromStatus: load.shipment.status, count };
    await load.write(plan.changes, { kind: 'load_status', reason: change.reason, details });
  }
  return load.answer(plan.results);
}
