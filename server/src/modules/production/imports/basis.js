import { sql } from 'kysely';
import { againstRule } from '#platform/refusals.js';
import { modeOf } from './records.js';

const PAGE = 4000;

/**
 * The project as a plan is made against it. Members come as pages of JSON text, each in its own transaction,
 * and are parsed on the planning thread. The versions are read first, so any later change is seen as one.
 */
export async function readBasis(transact, projectId) {
  const project = await transact((ctx) =>
    ctx.db
      .selectFrom('projects')
      .select(['version', 'listVersion', 'lastSerial'])
      .select(
        sql`(select ledger_key from imports where project_id = projects.id and ledger_key is not null)`.as(
          'ledgerKey',
        ),
      )
      .where('id', '=', projectId)
      .executeTakeFirstOrThrow(),
  );
  const memberPages = [];
  for (let after = 0; after < project.lastSerial; after += PAGE) {
    const { rows } = await transact((ctx) =>
      sql`
        select coalesce(json_agg(member order by serial), '[]')::text as page from (
          select id, serial, mark, interchangeable, drawing_no as "drawingNo", profile, phase, stage, held,
            weight_kg as "weightKg", weight_estimated as "weightEstimated", planned_ship_date as "plannedShipDate",
            shipment_id as "shipmentId", scanned_at is not null as scanned, stage_at is not null as moved,
            retired_at is not null as retired
          from members where project_id = ${projectId} and serial > ${after} and serial <= ${after + PAGE}
        ) member`.execute(ctx.db),
    );
    memberPages.push(rows[0].page);
  }
  return { ...project, memberPages };
}

/**
 * A preview goes stale when members are added, edited or retired, or when one moves whose progress the
 * preview depends on. Other work in the shop goes on without spoiling it.
 */
export async function checkFresh(ctx, row, previewNo = row.previewNo) {
  const { version, listVersion, marksAtStake } = row.basis;
  const { rows } = await sql`
    select list_version <> ${listVersion} or exists (
      select from members where project_id = ${row.projectId} and members.version > ${version}
        and mark in (select unnest(${marksAtStake[modeOf(row)]}::text[]))) as stale
    from projects where id = ${row.projectId}`.execute(ctx.db);
  if (rows[0].stale || previewNo !== row.previewNo) {
    throw againstRule(
      'stale_preview',
      'The project has changed since this preview was made. Preview it again.',
    );
  }
}
