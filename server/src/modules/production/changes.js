import { sql } from 'kysely';
import { MEMBER_COLUMNS } from '#rules/production/feed.js';
import { figuresOf } from '#rules/production/figures.js';
import { REACHED_ON } from '#rules/production/stages.js';
import { jsonValue, readInBulk } from '#platform/database/json.js';
import { unavailable } from '#platform/refusals.js';
import { whoOf } from './plans.js';
import { checkProject } from './projectLock.js';
import { readProject } from './projects.js';

const arrayOf = (value, rows) => sql`coalesce(to_json(array_agg(${value}) filter (where ${rows})), '[]')`;
const objectOf = (names, value) =>
  sql`json_build_object(${sql.join(names.map((name) => sql`${sql.lit(name)}, ${value(name)}`))})`;

const memberColumns = objectOf(MEMBER_COLUMNS, (name) => arrayOf(jsonValue(name), sql`retired_at is null`));
const shipmentObject = objectOf(
  ['id', 'projectId', 'loadNo', 'date', 'truckNo', 'destination', 'capacityKg', 'status'].concat(
    'departedAt',
    'deliveredAt',
    'flagged',
  ),
  jsonValue,
);

/** What changed after version `since`, as JSON text. The members are never parsed on their way through. */
export async function readChanges(ctx, projectId, { since, epoch }) {
  // One statement, so that the version and the rows are of the same moment.
  const { rows } = await sql`
    select company.epoch, projects.version, start.after = 0 as full, changed.*, loads.*
    from company, projects,
    lateral (
      select case when ${since} > projects.version or ${epoch}::uuid <> company.epoch then 0 else ${since} end as after
    ) start,
    lateral (
      select ${memberColumns}::text as members, ${arrayOf(sql`id`, sql`retired_at is not null and after > 0`)} as removed_ids
      from members where project_id = ${projectId} and members.version > after
    ) changed,
    lateral (
      select ${arrayOf(shipmentObject, sql`cancelled_at is null`)} as shipments,
        ${arrayOf(sql`id`, sql`cancelled_at is not null and after > 0`)} as removed_shipment_ids
      from shipments where project_id = ${projectId} and shipments.version > after
    ) loads
    where projects.id = ${projectId}`.execute(ctx.db);
  if (rows.length === 0) throw unavailable();

  const { members, ...rest } = rows[0];
  const head = JSON.stringify({ ...rest, project: await readProject(ctx, projectId) });
  return `${head.slice(0, -1)},"members":${members}}`;
}

/** The serials of the members at each stage. */
export async function readStageMap(ctx, projectId) {
  checkProject(ctx, projectId);
  const { rows } = await sql`
    select stage, to_json(array_agg(serial)) as serials from members
    where project_id = ${projectId} and retired_at is null group by stage`.execute(ctx.db);
  return Object.fromEntries(rows.map(({ stage, serials }) => [stage, serials]));
}

const COUNTED = {
  own: ['weightKg', 'plannedShipDate'],
  alike: ['phase', 'stage', 'held', ...Object.values(REACHED_ON)],
};

export async function readFigures(ctx, projectId) {
  checkProject(ctx, projectId);
  const members = ctx.db
    .selectFrom('members')
    .where('projectId', '=', projectId)
    .where('retiredAt', 'is', null);
  return figuresOf(await readInBulk(members, COUNTED), whoOf(ctx).day);
}
