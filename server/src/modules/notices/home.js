import { sql } from 'kysely';
import { z } from 'zod';
import { noticeSchema } from '#rules/notices/schemas.js';
import { awaitsMyConfirmation, isPublished, selectNotices } from './readNotices.js';

const MOST_TO_CONFIRM = 3;
const LATEST = 3;

export const noticesForHome = {
  fields: {
    unreadNotices: z.int(),
    noticesToConfirm: z.array(noticeSchema),
    moreToConfirm: z.boolean(),
    latestNotices: z.array(noticeSchema),
  },

  async read(ctx) {
    const published = selectNotices(ctx.db).where(isPublished);
    const { rows } = await sql`select my_unread_notices() as unread_notices`.execute(ctx.db);
    const toConfirm = await published
      .where(awaitsMyConfirmation)
      .orderBy('publishedAt', 'desc')
      .limit(MOST_TO_CONFIRM + 1)
      .execute();
    const latest = await published
      .orderBy('pinned', 'desc')
      .orderBy('publishedAt', 'desc')
      .limit(LATEST)
      .execute();
    return {
      ...rows[0],
      noticesToConfirm: toConfirm.slice(0, MOST_TO_CONFIRM),
      moreToConfirm: toConfirm.length > MOST_TO_CONFIRM,
      latestNotices: latest,
    };
  },
};
