import { z } from 'zod';
import { id } from './fields.js';

export const MB = 1024 * 1024;
export const MAX_ATTACHMENTS = 10;
export const MAX_ATTACHMENT_BYTES = 20 * MB;

export const attachmentKeys = z.array(id).max(MAX_ATTACHMENTS);

export const fileSchema = z.object({ key: id, name: z.string(), contentType: z.string(), size: z.int() });

/** The value of the app's attachments field, which gives `attachmentKeys`. A file has no key until it is sent. */
export const attachmentsInput = z
  .array(z.looseObject({ key: id.optional() }))
  .max(MAX_ATTACHMENTS)
  .refine((files) => files.every((file) => file.key), 'attachments_unsent')
  .transform((files) => files.map((file) => file.key));
