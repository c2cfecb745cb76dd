import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { againstRule } from '#platform/refusals.js';
import { MAX_MEMBERS } from '#rules/production/inputs.js';
import { isNumberedMark, markOrderKey, searchTextOf } from '#rules/production/marks.js';
import { OFF_SHIPMENT } from '#rules/production/stages.js';
import { groupsOf, idsOf } from '#rules/production/steps.js';
import { carryOut, isAmong, namedMembers, recordLine, refusalOf } from './plans.js';

// Each of these takes the `project` of lockProject, and keeps counters, versions, piece numbers and history right.

const BATCH = 5000;
const MANY = 200;
const DESCRIPTION = {
  mark: 'text',
  interchangeable: 'boolean',
  drawingNo: 'text',
  profile: 'text',
  phase: 'text',
  weightKg: 'numeric',
  weightEstimated: 'boolean',
  plannedShipDate: 'date',
};
const WRITTEN = Object.entries({ ...DESCRIPTION, orderKey: 'text', searchText: 'text' });
const columns = sql.join(WRITTEN.map(([name]) => sql.ref(name)));
const given = sql.raw(WRITTEN.map(([name]) => `given."${name}"`).join(', '));

const withKeys = (member) => ({
  ...member,
  interchangeable: member.interchangeable && isNumberedMark(member.mark),
  orderKey: markOrderKey(member.mark),
  searchText: searchTextOf(member),
});

async function inBatches(ctx, members, statement) {
  const types = sql.raw(WRITTEN.map(([name, type]) => `"${name}" ${type}`).join(', '));
  for (let start = 0; start < members.length; start += BATCH) {
    const rows = JSON.stringify(members.slice(start, start + BATCH));
    await statement(sql`json_to_recordset(${rows}) as given (id uuid, serial integer, stage text,
      "pieceNo" integer, "pieceCount" integer, ${types})`).execute(ctx.db);
  }
}

/** Devices count pieces themselves, so this raises no member's version. */
async function finish(ctx, project, marks) {
  await sql`
    update members set piece_no = counted.piece_no, piece_count = counted.piece_count
    from (
      select id, piece_no as old_no, piece_count as old_count,
        row_number() over (partition by order_key order by serial) as piece_no,
        count(*) over (partition by order_key) as piece_count
      from members
      where project_id = ${project.id} and retired_at is null
        and order_key in (select unnest(${[...new Set(marks)].map(markOrderKey)}::text[]))
    ) counted
    where members.id = counted.id and project_id = ${project.id}
      and (old_no, old_count) <> (counted.piece_no, counted.piece_count)`.execute(ctx.db);

  const { memberTotal } = await ctx.db
    .updateTable('projects')
    .set({ listVersion: project.version })
    .where('id', '=', project.id)
    .returning('memberTotal')
    .executeTakeFirst();
  return memberTotal;
}

function checkTotal(total) {
  if (total <= MAX_MEMBERS) return;
  const message = `A project can have at most ${MAX_MEMBERS.toLocaleString('en')} members.`;
  throw againstRule('too_many_members', message, { limit: MAX_MEMBERS });
}

/**
 * Adds one member for each row: `{mark, weightKg}` and any of `drawingNo, profile, phase, weightEstimated,
 * plannedShipDate, interchangeable` and an opening `stage`. Returns them in order, with `id` and `serial`.
 */
export async function addMembers(ctx, project, rows, { reason } = {}) {
  if (rows.length === 0) return [];
  const { lastSerial, memberTotal } = await ctx.db
    .updateTable('projects')
    .set((eb) => ({ lastSerial: eb('lastSerial', '+', rows.length) }))
    .where('id', '=', project.id)
    .returning(['lastSerial', 'memberTotal'])
    .executeTakeFirst();
  checkTotal(memberTotal + rows.length);

  const members = rows.map((row, index) =>
    withKeys({
      id: randomUUID(),
      serial: lastSerial - rows.length + index + 1,
      ...Object.fromEntries(Object.keys(DESCRIPTION).map((name) => [name, row[name] ?? null])),
      interchangeable: row.interchangeable ?? true,
      drawingNo: row.drawingNo ?? '',
      weightEstimated: row.weightEstimated ?? false,
      stage: row.stage ?? 'planned',
    }),
  );
  // Right for a new mark, which saves writing each of its rows twice.
  for (const pieces of groupsOf(members, (member) => member.mark)) {
    pieces.forEach((piece, index) => Object.assign(piece, { pieceNo: index + 1, pieceCount: pieces.length }));
  }
  await inBatches(
    ctx,
    members,
    (source) => sql`
      insert into members (id, project_id, serial, stage, version, piece_no, piece_count, ${columns})
      select id, ${project.id}, serial, stage, ${project.version}, "pieceNo", "pieceCount", ${given} from ${source}`,
  );
  // Until it knows of these rows, the planner joins them in nested loops, which take minutes for thousands.
  if (members.length > MANY) await ctx.elevated(() => sql`analyze members`.execute(ctx.db));
  for (const group of groupsOf(members, (member) => member.stage)) {
    await recordLine(ctx, project, group, { kind: 'added', stage: group[0].stage, reason });
  }
  await finish(
    ctx,
    project,
    members.map((member) => member.mark),
  );
  return members;
}

/** Each change is `{id}` and any fields of addMembers but `stage`. A field left undefined is kept. */
export async function editMembers(ctx, project, changes, { reason } = {}) {
  if (changes.length === 0) return;
  const changeOf = new Map(changes.map((change) => [change.id, change]));
  const members = await ctx.db
    .selectFrom('members')
    .select(['id', 'serial', ...Object.keys(DESCRIPTION)])
    .where('projectId', '=', project.id)
    .where(isAmong(idsOf(changes)))
    .execute();

  const edits = members
    .map((before) => {
      const change = changeOf.get(before.id);
      const names = Object.keys(DESCRIPTION).filter(
        (name) => ![undefined, before[name]].includes(change[name]),
      );
      const after = { ...before, ...Object.fromEntries(names.map((name) => [name, change[name]])) };
      return { before, names, after: withKeys(after) };
    })
    .filter(({ names }) => names.length > 0);
  if (edits.length === 0) return;

  await inBatches(
    ctx,
    edits.map(({ after }) => after),
    (source) => sql`
      update members set (version, ${columns}) = (${project.version}, ${given})
      from ${source} where members.id = given.id and project_id = ${project.id}`,
  );
  for (const group of groupsOf(edits, ({ names }) => names.join())) {
    const line = { kind: 'edited', reason, details: { fields: group[0].names } };
    await recordLine(
      ctx,
      project,
      group.map(({ after }) => after),
      line,
    );
  }
  const renamed = edits.filter(({ names }) => names.includes('mark'));
  await finish(
    ctx,
    project,
    renamed.flatMap(({ before, after }) => [before.mark, after.mark]),
  );
}

/** They leave the totals and any load that they were planned on, and keep their history. */
export async function retireMembers(ctx, project, memberIds, { reason } = {}) {
  const members = (await namedMembers(ctx, project, memberIds)).filter((member) => !member.retiredAt);
  const shipped = members.filter((member) => member.stage === 'shipped');
  if (shipped.length > 0) throw refusalOf({ code: 'already_shipped', memberIds: idsOf(shipped) });
  if (members.length === 0) return;

  const steps = groupsOf(members, (member) => member.shipmentId).map((group) => ({
    members: group,
    fields: { retiredAt: ctx.now, ...OFF_SHIPMENT },
    line: { kind: 'retired', shipmentId: group[0].shipmentId, reason },
  }));
  await carryOut(ctx, project, { steps });
  await finish(
    ctx,
    project,
    members.map((member) => member.mark),
  );
}

/** Brings retired members back, at the stage that they had. */
export async function restoreMembers(ctx, project, memberIds, { reason } = {}) {
  const members = (await namedMembers(ctx, project, memberIds)).filter((member) => member.retiredAt);
  if (members.length === 0) return;
  await carryOut(ctx, project, {
    steps: [{ members, fields: { retiredAt: null }, line: { kind: 'restored', reason } }],
  });
  checkTotal(
    await finish(
      ctx,
      project,
      members.map((member) => member.mark),
    ),
  );
}
