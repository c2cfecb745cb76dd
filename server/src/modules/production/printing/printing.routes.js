import { sendDocument } from '#platform/http/sendDocument.js';
import { offThread } from '#platform/offThread.js';
import { unavailable } from '#platform/refusals.js';
import { languageQuery } from '#rules/common/fields.js';
import { labelRequest } from '#rules/production/inputs.js';
import { VIEW_ROLES } from '#rules/production/roles.js';
import { routesOf } from '../describe.js';
import { inMarkOrder, membersWhere } from '../memberReads.js';
import { isAmong } from '../plans.js';
import { readProject } from '../projects.js';
import { readShipment } from '../shipmentReads.js';

/** `writer` names both a file beside this one and its function. */
async function sendPdf(reply, name, writer, content) {
  const bytes = await offThread(new URL(`./${writer}.js`, import.meta.url), writer, content);
  return sendDocument(reply, { name: `${name}.pdf`, type: 'application/pdf', bytes });
}

async function readLabels(ctx, projectId, { memberIds, sheet }) {
  const members = await inMarkOrder(membersWhere(ctx, { projectId }).where(isAmong(memberIds)));
  if (members.length < new Set(memberIds).size) throw unavailable();
  return { project: await readProject(ctx, projectId), members, sheet };
}

async function readNote(ctx, shipmentId) {
  const shipment = await readShipment(ctx, shipmentId);
  const { projectId } = shipment;
  return {
    shipment,
    project: await readProject(ctx, projectId),
    members: await inMarkOrder(membersWhere(ctx, { projectId, shipmentId })),
    companyName: (await ctx.db.selectFrom('company').select('name').executeTakeFirst()).name,
  };
}

export default async function printingRoutes(api) {
  const route = routesOf(api);
  const printing = { roles: VIEW_ROLES, slow: true };

  route(
    'POST',
    '/projects/:id/labels',
    { ...printing, summary: 'QR labels as a PDF, in mark order', body: labelRequest },
    async ({ transact, params, body }, reply) => {
      const labels = await transact((ctx) => readLabels(ctx, params.id, body));
      return sendPdf(reply, `${labels.project.code} labels`, 'writeLabels', labels);
    },
  );

  route(
    'GET',
    '/shipments/:id/delivery-note',
    {
      ...printing,
      summary: 'The delivery note as a PDF',
      querystring: languageQuery,
    },
    async ({ transact, params, query }, reply) => {
      const note = await transact((ctx) => readNote(ctx, params.id));
      const name = `${note.project.code} load ${note.shipment.loadNo}`;
      return sendPdf(reply, name, 'writeDeliveryNote', { ...note, ...query });
    },
  );
}
