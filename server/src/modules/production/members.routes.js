import { z } from 'zod';
import { flag, id, pageQuery, pageSchema, requiredText, text } from '#rules/common/fields.js';
import { memberDetailSchema, memberSchema, resultsSchema } from '#rules/production/answers.js';
import * as inputs from '#rules/production/inputs.js';
import { MANAGE_ROLES, VIEW_ROLES, WORK_ROLES } from '#rules/production/roles.js';
import { routesOf } from './describe.js';
import { liftHolds, setHolds } from './holds.js';
import { addByHand, editByHand, setPlan } from './memberEdits.js';
import { listMembers, readMember, searchMembers } from './memberReads.js';
import { restoreMembers, retireMembers } from './memberWrites.js';
import { checkEmployee } from './plans.js';
import { lockProject } from './projectLock.js';
import { changeStages } from './stageChanges.js';

const memberQuery = pageQuery.extend({
  q: text(200)
    .optional()
    .describe('Part of a mark, drawing or profile; case, spaces and hyphens are ignored'),
  leading: flag.optional().describe('Only marks that start with q'),
  mark: text(200).optional(),
  stage: inputs.stage.optional(),
  phase: text(200).optional(),
  shipmentId: id.optional(),
  held: flag.optional(),
  late: flag.optional(),
});
const versionOnly = resultsSchema.pick({ version: true });

function addReads(route) {
  route(
    'GET',
    '/projects/:id/members',
    {
      roles: VIEW_ROLES,
      oneTrip: true,
      summary: 'List members by mark',
      querystring: memberQuery,
      gives: pageSchema(memberSchema),
    },
    ({ ctx, params, query }) => listMembers(ctx, params.id, query),
  );

  route(
    'GET',
    '/members',
    {
      roles: VIEW_ROLES,
      summary: 'Search members across projects',
      querystring: memberQuery.extend({ q: requiredText(200) }),
      gives: pageSchema(memberSchema.extend({ projectCode: z.string(), projectName: z.string() })),
    },
    ({ ctx, query }) => searchMembers(ctx, query),
  );

  route(
    'GET',
    '/members/:id',
    {
      roles: VIEW_ROLES,
      summary: 'Read a member, with its history and open holds',
      gives: memberDetailSchema,
    },
    ({ ctx, params }) => readMember(ctx, params.id),
  );
}

export default async function memberRoutes(api) {
  const route = routesOf(api);
  addReads(route);

  /** A write under the project's lock. Its answer also names the version that it made. */
  const write = (path, spec, act) =>
    route('POST', `/projects/:id/${path}`, { gives: versionOnly, ...spec }, async ({ ctx, params, body }) => {
      const project = await lockProject(ctx, params.id);
      return { version: project.version, ...(await act(ctx, project, body)) };
    });

  write(
    'stage-changes',
    {
      roles: WORK_ROLES,
      summary: 'Move members, or so many of a mark, to a stage',
      body: inputs.stageChange,
      gives: resultsSchema.extend({ shortBy: z.int() }),
    },
    changeStages,
  );

  write(
    'holds',
    { roles: WORK_ROLES, summary: 'Put members on hold', body: inputs.holdInput, gives: resultsSchema },
    async (ctx, project, body) => ({ results: await setHolds(ctx, project, { ...body, cause: 'person' }) }),
  );

  write(
    'holds/lift',
    { roles: WORK_ROLES, summary: 'Lift holds, as an employee', body: inputs.holdLift, gives: resultsSchema },
    async (ctx, project, body) => {
      checkEmployee(ctx);
      return { results: await liftHolds(ctx, project, body) };
    },
  );

  write(
    'members',
    {
      roles: MANAGE_ROLES,
      summary: 'Add pieces of one mark',
      body: inputs.memberInput,
      gives: versionOnly.extend({ items: z.array(memberSchema) }),
    },
    addByHand,
  );

  write(
    'members/plan',
    {
      roles: MANAGE_ROLES,
      summary: 'Set the phase or planned date of many members',
      body: inputs.planChanges,
    },
    setPlan,
  );

  for (const [path, summary, act] of [
    ['members/retire', 'Retire members', retireMembers],
    ['members/restore', 'Bring retired members back', restoreMembers],
  ]) {
    write(path, { roles: MANAGE_ROLES, summary, body: inputs.retirement }, (ctx, project, body) =>
      act(ctx, project, body.memberIds, body),
    );
  }

  route(
    'PATCH',
    '/members/:id',
    { roles: MANAGE_ROLES, summary: 'Edit a member', body: inputs.memberChanges, gives: memberDetailSchema },
    ({ ctx, params, body }) => editByHand(ctx, params.id, body),
  );
}
