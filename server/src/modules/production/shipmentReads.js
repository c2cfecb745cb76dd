import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { unavailable } from '#platform/refusals.js';
import { checkProject } from './projectLock.js';

const shipmentsOf = (ctx) =>
  ctx.db
    .selectFrom('shipments')
    .innerJoin('projects', 'projects.id', 'projectId')
    .crossJoinLateral(
      sql`(
        select coalesce(array_agg(id order by order_key, serial), '{}') as member_ids,
          count(scanned_at) as scanned_count, coalesce(sum(weight_kg), 0) as total_weight_kg
        from members where shipment_id = shipments.id)`.as('cargo'),
    )
    .select([
      'shipments.id',
      'projectId',
      'code as projectCode',
      'name as projectName',
      'loadNo',
      'date',
      'truckNo',
    ])
    .select(['destination', 'capacityKg', 'status', 'departedAt', 'deliveredAt', 'flagged'])
    .selectAll('cargo')
    .where('cancelledAt', 'is', null);

export async function readShipment(ctx, shipmentId) {
  const shipment = await shipmentsOf(ctx).where('shipments.id', '=', shipmentId).executeTakeFirst();
  if (!shipment) throw unavailable();
  return shipment;
}

/** One project's shipments, or those of every project that is not archived. */
export function listShipments(ctx, { projectId, status, from, to, order = 'desc', ...page }) {
  if (projectId) checkProject(ctx, projectId);
  let query = shipmentsOf(ctx);
  query = projectId ? query.where('projectId', '=', projectId) : query.where('archivedAt', 'is', null);
  if (status) query = query.where('status', 'in', status);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  return pageOf(query, page, ['date', 'loadNo', 'shipments.id'], order);
}
