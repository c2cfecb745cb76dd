import { MAX_ATTACHMENTS } from '#rules/common/files.js';
import { invalid, invalidField } from '../refusals.js';

export const FILE_COLUMNS = ['key', 'name', 'contentType', 'size'];

/**
 * Enters a stored file in the database, as part of `item` (`{type, id}`) if given.
 * Each area's policy on `files` then lets whoever may read the item read the file.
 */
export async function recordFile(ctx, file, item) {
  const row = { ...file, uploadedBy: ctx.user?.id, itemType: item?.type, itemId: item?.id };
  await ctx.db.insertInto('files').values(row).execute();
  return file;
}

/** Makes `keys`, which the caller uploaded or the item already has, the item's whole set of files. */
export async function attachFiles(ctx, item, keys) {
  const wanted = [...new Set(keys)];
  if (wanted.length > MAX_ATTACHMENTS) {
    throw invalid('too_many_files', `An item takes at most ${MAX_ATTACHMENTS} files.`, {
      limit: MAX_ATTACHMENTS,
    });
  }
  const ofItem = (eb) => eb.and({ itemType: item.type, itemId: item.id });
  const ownAndLoose = (eb) => eb('itemId', 'is', null).and('uploadedBy', '=', ctx.user.id);
  const isWanted = (eb) => eb('key', '=', eb.fn.any(eb.val(wanted)));

  const files = await ctx.elevated(async () => {
    await ctx.db
      .updateTable('files')
      .set({ itemType: null, itemId: null })
      .where((eb) => eb.and([ofItem(eb), eb.not(isWanted(eb))]))
      .execute();
    return ctx.db
      .updateTable('files')
      .set({ itemType: item.type, itemId: item.id })
      .where((eb) => eb.and([isWanted(eb), eb.or([ofItem(eb), ownAndLoose(eb)])]))
      .returning(FILE_COLUMNS)
      .execute();
  });
  if (files.length < wanted.length) {
    throw invalidField(
      'attachmentKeys',
      'file_not_yours',
      'Attach only files that you uploaded for this item.',
    );
  }
  return wanted.map((key) => files.find((file) => file.key === key));
}

/** Deletes the files of an item that is gone. Their signed addresses stop working at once. */
export const dropFiles = (ctx, item) =>
  ctx.elevated(() =>
    ctx.db
      .deleteFrom('files')
      .where((eb) => eb.and({ itemType: item.type, itemId: item.id }))
      .execute(),
  );
