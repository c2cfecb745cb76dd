import { sql } from 'kysely';
import { jsonRow, pageText } from '#platform/database/json.js';
import { pageOf, withinPage } from '#platform/database/paging.js';
import { unavailable } from '#platform/refusals.js';
import { memberSchema } from '#rules/production/answers.js';
import { markOrderKey, searchKey } from '#rules/production/marks.js';
import { historyOfMember } from './history.js';
import { checkProject } from './projectLock.js';

const COLUMNS = Object.keys(memberSchema.shape);
const asJson = jsonRow(COLUMNS);

/** Members that are not retired, narrowed by the filters of the list routes. */
export function membersWhere(
  ctx,
  { projectId, stage, phase, shipmentId, held, late, mark, q, leading },
  selection = COLUMNS,
) {
  let query = ctx.db.selectFrom('members').select(selection).where('retiredAt', 'is', null);
  for (const [name, value] of Object.entries({ projectId, stage, phase, shipmentId, held })) {
    if (value !== undefined) query = query.where(name, '=', value);
  }
  if (mark) query = query.where('orderKey', '=', markOrderKey(mark));
  if (q) query = query.where(sql`strpos(search_text, ${searchKey(q)}) > 0`);
  if (q && leading) query = query.where(sql`starts_with(search_text, ${searchKey(q)})`);
  if (late === undefined) return query;
  const today = sql`(select (request_time() at time zone time_zone)::date from company)`;
  return query.where(sql`coalesce(stage <> 'shipped' and planned_ship_date < ${today}, false) = ${late}`);
}

export const inMarkOrder = (query) => query.orderBy('orderKey').orderBy('serial').execute();

/** As JSON text. */
export async function listMembers(ctx, projectId, query) {
  const page = await pageOf(membersWhere(ctx, { ...query, projectId }, asJson), query, [
    'orderKey',
    'serial',
  ]);
  // Only now is the caller known, as the sign-in check travels with the query. The policies hid the rows.
  checkProject(ctx, projectId);
  return pageText(page);
}

const ACROSS_PROJECTS = ['orderKey', 'projectId', 'serial'];
const asFoundJson = jsonRow([...COLUMNS, 'projectCode', 'projectName']);

/** As JSON text, across the caller's projects that are not archived. */
export async function searchMembers(ctx, query) {
  // Each project's index gives its first matches in order, and only those that make the page are read.
  const inProject = membersWhere(ctx, query, ACROSS_PROJECTS).whereRef('projectId', '=', 'projects.id');
  const found = ctx.db
    .selectFrom('projects')
    .crossJoinLateral(withinPage(inProject, query, ACROSS_PROJECTS).as('found'))
    .select(
      sql`(select ${asFoundJson} from (
        select *, code as project_code, name as project_name from members
        where project_id = found.project_id and serial = found.serial) member)`.as('json'),
    )
    .where('archivedAt', 'is', null);
  return pageText(await pageOf(found, query, ACROSS_PROJECTS));
}

/** Retired members too. */
export async function findMember(ctx, memberId) {
  const member = await ctx.db
    .selectFrom('members')
    .select([...COLUMNS, 'interchangeable', 'retiredAt'])
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!member) throw unavailable();
  return member;
}

// Every member starts as planned, which is no change of stage.
const changesStage = ({ kind, stage }) => stage !== null && (kind !== 'added' || stage !== 'planned');

export async function readMember(ctx, memberId) {
  const member = await findMember(ctx, memberId);
  const history = await historyOfMember(ctx, member);
  const holds = await ctx.db
    .selectFrom('holds')
    .select(['id', 'cause', 'reason', 'at', 'byUserId', sql`person_name(by_user_id)`.as('byName')])
    .where('memberId', '=', memberId)
    .where('liftedAt', 'is', null)
    .orderBy('at')
    .execute();
  const stageHistory = history
    .filter(changesStage)
    .map(({ stage, at, byUserId, byName, reason }) => ({ stage, at, byUserId, byName, reason }));
  return { ...member, stageHistory, history, holds };
}
