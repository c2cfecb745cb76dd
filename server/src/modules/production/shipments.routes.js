import { z } from 'zod';
import { id, pageQuery, pageSchema, plainDate } from '#rules/common/fields.js';
import { resultsSchema, shipmentSchema } from '#rules/production/answers.js';
import * as inputs from '#rules/production/inputs.js';
import { MANAGE_ROLES, VIEW_ROLES, YARD_ROLES } from '#rules/production/roles.js';
import { routesOf } from './describe.js';
import { listShipments, readShipment } from './shipmentReads.js';
import * as shipments from './shipments.js';

const shipmentQuery = pageQuery.extend({
  status: z
    .string()
    .transform((names) => names.split(','))
    .pipe(z.array(inputs.shipmentStatus))
    .optional()
    .describe('One status, or several with commas'),
  from: plainDate.optional(),
  to: plainDate.optional(),
  order: z.enum(['asc', 'desc']).optional(),
});
const written = shipmentSchema.extend(resultsSchema.shape);

const WRITES = [
  ['PATCH', '', MANAGE_ROLES, 'Edit a shipment', inputs.shipmentChanges, shipments.editShipment],
  [
    'DELETE',
    '',
    MANAGE_ROLES,
    'Cancel a shipment that has not departed',
    undefined,
    shipments.cancelShipment,
  ],
  [
    'POST',
    '/members',
    MANAGE_ROLES,
    'Add members to the plan, or remove them',
    inputs.loadChange,
    shipments.changeLoad,
  ],
  ['POST', '/scans', YARD_ROLES, 'Scan members onto the truck', inputs.scanInput, shipments.scanOnto],
  [
    'POST',
    '/unload',
    YARD_ROLES,
    'Take scanned members off the truck',
    inputs.unloadInput,
    shipments.unloadFrom,
  ],
  ['POST', '/status', YARD_ROLES, 'Change the status', inputs.statusChange, shipments.changeStatus],
];

export default async function shipmentRoutes(api) {
  const route = routesOf(api);
  const list = { roles: VIEW_ROLES, gives: pageSchema(shipmentSchema) };

  route(
    'GET',
    '/shipments',
    {
      ...list,
      summary: 'List shipments by date',
      querystring: shipmentQuery.extend({ projectId: id.optional() }),
    },
    ({ ctx, query }) => listShipments(ctx, query),
  );

  route(
    'GET',
    '/projects/:id/shipments',
    { ...list, summary: "List a project's shipments by date", querystring: shipmentQuery },
    ({ ctx, params, query }) => listShipments(ctx, { ...query, projectId: params.id }),
  );

  route(
    'GET',
    '/shipments/:id',
    { roles: VIEW_ROLES, summary: 'Read a shipment', gives: shipmentSchema },
    ({ ctx, params }) => readShipment(ctx, params.id),
  );

  route(
    'POST',
    '/shipments',
    { roles: MANAGE_ROLES, summary: 'Plan a shipment', body: inputs.shipmentInput, gives: written },
    ({ ctx, body }) => shipments.planShipment(ctx, body),
  );

  for (const [method, path, roles, summary, body, act] of WRITES) {
    route(
      method,
      `/shipments/:id${path}`,
      { roles, summary, ...(body && { body }), gives: written },
      (request) => act(request.ctx, request.params.id, request.body),
    );
  }
}
