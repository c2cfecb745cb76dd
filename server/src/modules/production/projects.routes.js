import { z } from 'zod';
import { pageText } from '#platform/database/json.js';
import { flag, id, pageQuery, pageSchema, plainDate, text } from '#rules/common/fields.js';
import { activitySchema, changesSchema, figuresSchema, projectSchema } from '#rules/production/answers.js';
import { projectChanges, projectInput, stage } from '#rules/production/inputs.js';
import { MANAGE_ROLES, VIEW_ROLES } from '#rules/production/roles.js';
import { readChanges, readFigures, readStageMap } from './changes.js';
import { routesOf } from './describe.js';
import { listActivity, readStageTimeline } from './history.js';
import { changeProject, createProject, listProjects, readProjectText } from './projects.js';

export default async function projectRoutes(api) {
  const route = routesOf(api);
  const read = (url, spec, handler) => route('GET', url, { roles: VIEW_ROLES, ...spec }, handler);

  read(
    '/projects',
    {
      oneTrip: true,
      summary: 'List your projects by code',
      querystring: pageQuery.extend({ q: text(200).optional(), archived: flag.optional() }),
      gives: pageSchema(projectSchema),
    },
    async ({ ctx, query }) => pageText(await listProjects(ctx, query)),
  );

  read(
    '/projects/:id',
    { oneTrip: true, summary: 'Read a project', gives: projectSchema },
    ({ ctx, params }) => readProjectText(ctx, params.id),
  );

  route(
    'POST',
    '/projects',
    { roles: MANAGE_ROLES, summary: 'Create a project', body: projectInput, gives: projectSchema },
    ({ ctx, body }) => createProject(ctx, body),
  );

  route(
    'PATCH',
    '/projects/:id',
    {
      roles: MANAGE_ROLES,
      summary: 'Edit, archive or restore a project',
      body: projectChanges,
      gives: projectSchema,
    },
    ({ ctx, params, body }) => changeProject(ctx, params.id, body),
  );

  read(
    '/projects/:id/changes',
    {
      summary: 'Members and shipments that changed after a version',
      querystring: z.object({
        since: z.coerce.number().pipe(z.int32().min(0)).default(0),
        epoch: id.optional(),
      }),
      gives: changesSchema,
    },
    ({ ctx, params, query }) => readChanges(ctx, params.id, query),
  );

  read(
    '/projects/:id/stage-map',
    { summary: 'The serials of the members at each stage', gives: z.partialRecord(stage, z.array(z.int())) },
    ({ ctx, params }) => readStageMap(ctx, params.id),
  );

  read(
    '/projects/:id/stage-timeline',
    {
      summary: 'Every change of stage in order, as columns',
      gives: z.object({ serials: z.array(z.int()), days: z.array(plainDate), stages: z.array(stage) }),
    },
    ({ ctx, params }) => readStageTimeline(ctx, params.id),
  );

  read(
    '/projects/:id/figures',
    { summary: 'Where the job stands', gives: figuresSchema },
    ({ ctx, params }) => readFigures(ctx, params.id),
  );

  read(
    '/projects/:id/activity',
    {
      summary: 'What happened in the project, or to one shipment, newest first',
      querystring: pageQuery.extend({ shipmentId: id.optional() }),
      gives: pageSchema(activitySchema),
    },
    ({ ctx, params, query }) => listActivity(ctx, params.id, query),
  );
}
