import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { dropFiles, recordFile } from '#platform/files/records.js';
import { againstRule, invalidField, unavailable } from '#platform/refusals.js';
import { drawingKey, nameKey } from '#rules/field/names.js';
import { audit } from '../accounts/audit.js';
import { whoOf } from '../production/plans.js';
import { checkProject, lockProject } from '../production/projectLock.js';

const selectDrawings = (db) =>
  db
    .selectFrom('drawings')
    .select(['id', 'projectId', 'drawingNo', 'revision', 'fileKey', 'issuedOn', 'uploadedAt'])
    .select(sql`newer_count = 0`.as('isLatest'));

export function listDrawings(ctx, { projectId, drawingNo, q, ...page }) {
  checkProject(ctx, projectId);
  let drawings = selectDrawings(ctx.db).where('projectId', '=', projectId);
  if (drawingNo) drawings = drawings.where('numberKey', '=', drawingKey(drawingNo));
  // After its first space, a key is the number's nameKey.
  if (q)
    drawings = drawings.where(sql`strpos(substr(number_key, strpos(number_key, ' ')), ${nameKey(q)}) > 0`);
  return pageOf(drawings, page, ['numberKey', 'newerCount']);
}

const latestRevision = sql`(
  select json_build_object('id', id, 'revision', revision) from drawings other
  where (project_id, number_key, newer_count) = (drawings.project_id, drawings.number_key, 0))`;

export const readDrawing = (ctx, id) =>
  selectDrawings(ctx.db)
    .select(latestRevision.as('latest'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(unavailable);

/** Labels do not sort, since A is often followed by 0. The issue date decides, and then the order of upload. */
const rankRevisions = (ctx, { projectId, numberKey }) =>
  sql`
    update drawings set newer_count = ranked.place - 1
    from (
      select id, row_number() over (order by issued_on desc, version desc) as place
      from drawings where project_id = ${projectId} and number_key = ${numberKey}
    ) ranked
    where drawings.id = ranked.id`.execute(ctx.db);

export async function addDrawing(ctx, { projectId, drawingNo, revision, ...input }, file) {
  const { version } = await lockProject(ctx, projectId);
  const today = whoOf(ctx).day;
  const { issuedOn = today } = input;
  if (issuedOn > today)
    throw invalidField('issuedOn', 'issued_in_future', 'The issue date cannot be after today.');

  const id = randomUUID();
  const row = { id, projectId, drawingNo, revision, issuedOn, version, fileKey: file.key };
  const keys = { numberKey: drawingKey(drawingNo), revisionKey: nameKey(revision) };
  await recordFile(ctx, file, { type: 'drawing', id });
  await ctx.db
    .insertInto('drawings')
    .values({ ...row, ...keys })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      againstRule('revision_exists', `${drawingNo} already has a revision ${revision}.`, {
        drawingNo,
        revision,
      }),
    );
  await rankRevisions(ctx, { projectId, ...keys });
  ctx.live.toProject(projectId, { topic: 'drawings', projectId });
  return readDrawing(ctx, id);
}

/** For a wrong file, number or label. The revision before it becomes the latest again. */
export async function removeDrawing(ctx, id) {
  const drawing = await readDrawing(ctx, id);
  const { projectId, drawingNo, revision } = drawing;
  const project = await lockProject(ctx, projectId);
  await ctx.db
    .deleteFrom('drawings')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(unavailable);
  await dropFiles(ctx, { type: 'drawing', id });
  await rankRevisions(ctx, { projectId, numberKey: drawingKey(drawingNo) });
  await audit(ctx, 'drawing_removed', `${project.code} · ${drawingNo} · ${revision}`);
  ctx.live.toProject(projectId, { topic: 'drawings', projectId });
  return drawing;
}
