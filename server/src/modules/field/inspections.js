import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { invalidField, unavailable } from '#platform/refusals.js';
import { holdChange, holdReason } from '#rules/field/inspections.js';
import { nameKey } from '#rules/field/names.js';
import { liftHolds, setHolds } from '../production/holds.js';
import { isAmong, namedMembers, refusalOf, whoOf } from '../production/plans.js';
import { lockProject } from '../production/projectLock.js';
import { selectPhotos } from './photos.js';

const selectInspections = (db) =>
  db
    .selectFrom('inspections')
    .select(['id', 'projectId', 'memberId', 'item', 'result', 'values', 'remarks', 'inspectorId', 'at'])
    .select([
      'version',
      sql`person_name(inspector_id)`.as('inspectorName'),
      sql`to_json(array(select photo_id from inspection_photos where inspection_id = id order by place))`.as(
        'photoIds',
      ),
    ]);

async function withPhotos(ctx, inspections) {
  const ids = inspections.flatMap(({ photoIds }) => photoIds);
  const photos = await selectPhotos(ctx.db).where(isAmong(ids)).execute();
  const byId = new Map(photos.map((photo) => [photo.id, photo]));
  return inspections.map((each) => ({ ...each, photos: each.photoIds.map((id) => byId.get(id)) }));
}

const findMember = (ctx, id) =>
  ctx.db.selectFrom('members').select('projectId').where('id', '=', id).executeTakeFirstOrThrow(unavailable);

export async function listInspections(ctx, { memberId, ...query }) {
  await findMember(ctx, memberId);
  const ofMember = selectInspections(ctx.db).where('memberId', '=', memberId);
  const page = await pageOf(ofMember, query, ['at', 'version'], 'desc');
  return { ...page, items: await withPhotos(ctx, page.items) };
}

async function linkPhotos(ctx, { id: inspectionId, projectId, memberId }, photoIds) {
  if (photoIds.length === 0) return;
  const usable = await ctx.db
    .selectFrom('photos')
    .select('id')
    .where(isAmong(photoIds))
    .where((eb) => eb.and({ projectId, uploadedBy: ctx.user.id }))
    .where(sql`coalesce(member_id = ${memberId}, true)`)
    .execute();
  if (usable.length < photoIds.length)
    throw invalidField('photoIds', 'photo_not_yours', 'Attach only your own photos of this member.');
  await ctx.db
    .insertInto('inspectionPhotos')
    .values(photoIds.map((photoId, place) => ({ projectId, inspectionId, photoId, place })))
    .execute();
}

/** A record comes after those that its author had seen, however slow the phone's clock. */
const timeAfter = (earlier, who, seenVersion = 0) =>
  earlier
    .filter(({ version }) => version <= seenVersion)
    .reduce((latest, { at }) => (at > latest ? at : latest), who.at);

export async function addInspection(ctx, { memberId, item, result, values, remarks, photoIds, ...queued }) {
  const project = await lockProject(ctx, (await findMember(ctx, memberId)).projectId);
  const [member] = await namedMembers(ctx, project, [memberId]);
  if (member.retiredAt) throw refusalOf({ code: 'retired' });

  const itemKey = nameKey(item);
  const readItem = () =>
    ctx.db
      .selectFrom('inspections')
      .select(['id', 'result', 'byEmployee', 'at', 'version'])
      .where((eb) => eb.and({ memberId, itemKey }))
      .orderBy('at')
      .orderBy('version')
      .execute();
  const who = whoOf(ctx, queued);
  const at = timeAfter(await readItem(), who, queued.seenVersion);
  const saved = await ctx.db
    .insertInto('inspections')
    .values({
      ...{ projectId: project.id, memberId, item, itemKey, result, remarks, at, version: project.version },
      values: JSON.stringify(values),
      inspectorId: who.userId,
      byEmployee: who.isEmployee,
    })
    .returning(['id', 'projectId', 'memberId'])
    .executeTakeFirstOrThrow();
  await linkPhotos(ctx, saved, [...new Set(photoIds)]);

  const history = await readItem();
  const added = history.find(({ id }) => id === saved.id);
  const change = holdChange(history, added);
  const hold = { memberIds: [memberId], cause: 'inspection', at };
  const reason = holdReason({ item, remarks });
  if (change === 'set') await setHolds(ctx, project, { ...hold, key: itemKey, reason });
  if (change === 'lift') await liftHolds(ctx, project, { ...hold, keys: [itemKey], reason });

  ctx.live.toProject(project.id, { topic: 'inspections', projectId: project.id });
  return (await withPhotos(ctx, await selectInspections(ctx.db).where('id', '=', saved.id).execute()))[0];
}
