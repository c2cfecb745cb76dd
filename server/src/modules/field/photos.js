import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { dropFiles, recordFile } from '#platform/files/records.js';
import { againstRule, invalidField, unavailable } from '#platform/refusals.js';
import { mayRemovePhoto } from '#rules/field/photos.js';
import { audit } from '../accounts/audit.js';
import { namedMembers, whoOf } from '../production/plans.js';
import { checkProject, lockProject } from '../production/projectLock.js';

export const selectPhotos = (db) =>
  db
    .selectFrom('photos')
    .select(['id', 'projectId', 'memberId', 'fileKey', 'thumbnailKey', 'caption', 'takenAt', 'uploadedBy'])
    .select([
      sql`(select mark from members where id = member_id and project_id = photos.project_id)`.as('mark'),
      sql`person_name(uploaded_by)`.as('uploadedByName'),
      sql`(select count(*) > 0 from inspection_photos where photo_id = photos.id)`.as('inInspection'),
      sql`'done'`.as('uploadState'),
    ]);

export function listPhotos(ctx, { projectId, memberId, ...page }) {
  checkProject(ctx, projectId);
  const photos = selectPhotos(ctx.db).where((eb) => eb.and({ projectId, ...(memberId && { memberId }) }));
  return pageOf(photos, page, ['takenAt', 'id'], 'desc');
}

/** `picture` is what storePicture gave. */
export async function addPhoto(ctx, { projectId, memberId, caption, takenAt }, picture) {
  const project = await lockProject(ctx, projectId);
  if (memberId) await namedMembers(ctx, project, [memberId]);
  const id = randomUUID();
  for (const file of [picture.full, picture.thumbnail]) await recordFile(ctx, file, { type: 'photo', id });
  await ctx.db
    .insertInto('photos')
    .values({
      ...{ id, projectId, memberId, caption },
      fileKey: picture.full.key,
      thumbnailKey: picture.thumbnail.key,
      takenAt: whoOf(ctx, { at: takenAt }).at,
      uploadedBy: ctx.user.id,
    })
    .execute();
  ctx.live.toProject(projectId, { topic: 'photos', projectId });
  return selectPhotos(ctx.db).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function removePhoto(ctx, id) {
  const read = () => selectPhotos(ctx.db).where('id', '=', id).executeTakeFirstOrThrow(unavailable);
  const project = await lockProject(ctx, (await read()).projectId);
  const photo = await read();
  if (!mayRemovePhoto(ctx.user, photo)) throw unavailable();
  if (photo.inInspection)
    throw againstRule('photo_in_inspection', 'A photo that is part of an inspection stays.');
  await ctx.db.deleteFrom('photos').where('id', '=', id).execute();
  await dropFiles(ctx, { type: 'photo', id });
  await audit(ctx, 'photo_removed', project.code, photo.mark ? { marks: [photo.mark] } : {});
  ctx.live.toProject(project.id, { topic: 'photos', projectId: project.id });
  return photo;
}

const isLooseUpload = (key, user) => (eb) => eb.and({ key, uploadedBy: user.id }).and('itemId', 'is', null);

export const findOriginal = (db, user, key) =>
  db.selectFrom('files').select('name').where(isLooseUpload(key, user)).executeTakeFirst();

/** An original may hold its location, so it is dropped, along with any address signed for it. */
export async function dropOriginal(ctx, key) {
  const dropped = await ctx.elevated(() =>
    ctx.db.deleteFrom('files').where(isLooseUpload(key, ctx.user)).returning('key').executeTakeFirst(),
  );
  if (!dropped)
    throw invalidField('fileKey', 'file_not_yours', 'Attach only files that you uploaded for this item.');
}
