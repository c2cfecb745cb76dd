import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { againstRule, invalidField, unavailable } from '#platform/refusals.js';
import { daysLateOf } from '#rules/production/figures.js';
import { progressOf } from '#rules/production/stages.js';
import { audit } from '../accounts/audit.js';
import { isAmong, whoOf } from './plans.js';
import { lockProject } from './projectLock.js';

const SELECTION = [
  'summary',
  'memberTotal',
  'nextShipDate',
  sql`(stage_counts -> 'shipped')::integer`.as('shipped'),
];

/** Adds the figures that the rules work out to a project's JSON text, which is not parsed on its way through. */
function withFigures({ summary, memberTotal, nextShipDate, shipped }, today) {
  const progress = progressOf(shipped, memberTotal);
  const figures = `"progress":${progress},"daysLate":${daysLateOf(nextShipDate, today)}`;
  return { json: `${summary.slice(0, -1)},${figures}}`, progress, nextShipDate };
}

let byId;

export async function readProjectText(ctx, projectId) {
  // Compiled once, since building so short a query costs as much as sending it.
  byId ??= ctx.db.selectFrom('projects').select(SELECTION).where('id', '=', projectId).compile();
  const [project] = (await ctx.db.executeQuery({ ...byId, parameters: [projectId] })).rows;
  if (!project) throw unavailable();
  return withFigures(project, whoOf(ctx).day).json;
}

export const readProject = async (ctx, projectId) => JSON.parse(await readProjectText(ctx, projectId));

/** A page of `{json, progress, nextShipDate}`. */
export async function listProjects(ctx, { q, archived, ...page }) {
  let query = ctx.db
    .selectFrom('projects')
    .select(SELECTION)
    .where('archivedAt', archived ? 'is not' : 'is', null);
  if (q) query = query.where(sql`strpos(lower(concat_ws(' ', code, name, client)), lower(${q})) > 0`);
  const { items, nextCursor } = await pageOf(query, page, ['code', 'id']);
  const today = whoOf(ctx).day;
  return { items: items.map((project) => withFigures(project, today)), nextCursor };
}

async function checkedPartners(ctx, partnerCompanyIds) {
  const ids = [...new Set(partnerCompanyIds)];
  const known = await ctx.db.selectFrom('partnerCompanies').select('id').where(isAmong(ids)).execute();
  if (known.length < ids.length)
    throw invalidField('partnerCompanyIds', 'unknown_partner', 'No such partner company.');
  return ids;
}

function nameTheTakenCode(error) {
  if (error.code !== '23505') throw error;
  const issue = { path: 'code', code: 'code_taken', message: 'Another project has this code.' };
  throw againstRule(issue.code, issue.message, { issues: [issue] });
}

export async function createProject(ctx, input) {
  const values = { ...input, partnerCompanyIds: await checkedPartners(ctx, input.partnerCompanyIds) };
  // Nobody may see a project before they have access to it, so the two are made together.
  const projectId = await ctx
    .elevated(async () => {
      const { id } = await ctx.db.insertInto('projects').values(values).returning('id').executeTakeFirst();
      await ctx.db.insertInto('projectAccess').values({ userId: ctx.user.id, projectId: id }).execute();
      return id;
    })
    .catch(nameTheTakenCode);
  await ctx.reloadUser();
  await audit(ctx, 'project_created', input.code);
  ctx.live.reconnect([ctx.user.id]);
  return readProject(ctx, projectId);
}

/** Listing or dropping a company gives or ends the access of its people. */
async function reconnectPartners(ctx, projectId, companyIds) {
  const people = await ctx.elevated(() =>
    ctx.db
      .selectFrom('projectAccess')
      .innerJoin('users', 'users.id', 'userId')
      .select('userId')
      .where('projectId', '=', projectId)
      .where(isAmong(companyIds, 'partnerCompanyId'))
      .execute(),
  );
  ctx.live.reconnect(people.map((person) => person.userId));
}

export async function changeProject(ctx, projectId, { archived, ...changes }) {
  const { version } = await lockProject(ctx, projectId, { evenArchived: true });
  const before = await readProject(ctx, projectId);
  const was = before.partnerCompanyIds;
  const partnerCompanyIds = await checkedPartners(ctx, changes.partnerCompanyIds ?? was);
  const archivedAt = (archived ?? before.archivedAt) ? (before.archivedAt ?? ctx.now) : null;
  await ctx.db
    .updateTable('projects')
    .set({ ...changes, partnerCompanyIds, archivedAt, version })
    .where('id', '=', projectId)
    .execute()
    .catch(nameTheTakenCode);

  const touched = [...was, ...partnerCompanyIds].filter(
    (id) => was.includes(id) !== partnerCompanyIds.includes(id),
  );
  if (touched.length > 0) await reconnectPartners(ctx, projectId, touched);
  await audit(ctx, 'project_changed', before.code, { ...changes, archived });
  return readProject(ctx, projectId);
}
