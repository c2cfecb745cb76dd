import { VIEW_ROLES } from '#rules/production/roles.js';
import { listShipments } from '../../production/shipmentReads.js';

function truckItem({
  id,
  projectId,
  projectCode,
  loadNo,
  date,
  destination,
  status,
  memberIds,
  totalWeightKg,
}) {
  const link = `/projects/${projectId}/shipments/${id}`;
  return {
    key: link,
    layer: 'trucks',
    title: `${projectCode} load ${loadNo} to ${destination}`,
    start: date,
    end: date,
    allDay: true,
    link,
    reminderMinutes: null,
    details: {
      projectId,
      projectCode,
      loadNo,
      destination,
      status,
      memberCount: memberIds.length,
      totalWeightKg,
    },
  };
}

export async function truckLayer(ctx, { from, to, limit }) {
  const { roles, projectIds } = ctx.user;
  if (projectIds.length === 0 || !VIEW_ROLES.some((role) => roles.includes(role))) return [];
  return (await listShipments(ctx, { from, to, limit, order: 'asc' })).items.map(truckItem);
}
