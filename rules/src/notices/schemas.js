import { z } from 'zod';
import { audienceFields, checkAudience } from '../common/audience.js';
import { id, instant, pageQuery, plainDate, requiredText, text } from '../common/fields.js';
import { attachmentKeys, fileSchema } from '../common/files.js';
import { NOTICE_FILTERS } from './filters.js';

export const MAX_TITLE = 200;
export const MAX_BODY = 20_000;

/** People are reminded of one notice at most this often. */
export const REMINDER_GAP_MINUTES = 60;

export const noticeFields = {
  title: requiredText(MAX_TITLE),
  body: text(MAX_BODY),
  pinned: z.boolean(),
  pinnedUntil: plainDate.nullish(),
  needsConfirmation: z.boolean(),
  attachmentKeys,
  publishAt: instant.nullish(),
  draft: z.boolean(),
  ...audienceFields,
};

export const noticeInput = z
  .object({
    ...noticeFields,
    body: noticeFields.body.default(''),
    pinned: z.boolean().default(false),
    needsConfirmation: z.boolean().default(false),
    attachmentKeys: attachmentKeys.default([]),
    draft: z.boolean().default(false),
  })
  .superRefine(checkAudience);

/** `announceAgain` makes a published notice unread and unconfirmed for everyone, and alerts them. */
export const noticeChanges = z.object({ ...noticeFields, announceAgain: z.boolean() }).partial();

export const noticeQuery = pageQuery.extend({
  filter: z.enum(NOTICE_FILTERS).default('all'),
  q: text(100).default(''),
});

/** `round` is that of the text which the person saw. */
export const receiptInput = z.object({ round: z.int32().optional() }).nullish();

export const noticeSchema = z.object({
  id,
  title: z.string(),
  body: z.string(),
  excerpt: z.string(),
  status: z.enum(['draft', 'scheduled', 'published', 'withdrawn']),
  pinned: z.boolean(),
  pinnedUntil: plainDate.nullable(),
  needsConfirmation: z.boolean(),
  ...audienceFields,
  audienceName: z.string().nullable(),
  attachments: z.array(fileSchema),
  authorId: id,
  authorName: z.string(),
  authorDepartment: z.string().nullable(),
  publishAt: instant.nullable(),
  publishedAt: instant.nullable(),
  editedAt: instant.nullable(),
  round: z.int(),
  read: z.boolean(),
  confirmedAt: instant.nullable(),
  readBy: z
    .array(id)
    .optional()
    .describe('A reader sees only their own id. The author sees everyone, but not in a list.'),
});

export const tallySchema = z.object({
  people: z.int(),
  read: z.int(),
  confirmed: z.int(),
  remindedAt: instant.nullable(),
});

export const readerQuery = pageQuery.extend({ state: z.enum(['all', 'done', 'waiting']).default('all') });

export const readerSchema = z.object({
  id,
  name: z.string(),
  group: z.string().describe("The person's department, or a partner's company"),
  readAt: instant.nullable(),
  confirmedAt: instant.nullable(),
});
