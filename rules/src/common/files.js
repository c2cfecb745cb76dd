import { z } from 'zod';
import { id } from './fields.js';

export const MB = 1024 * 1024;
export const MAX_ATTACHMENTS = 10;
export const MAX_ATTACHMENT_BYTES = 20 * MB;

export const attachmentKeys = z.array(id).max(MAX_ATTACHMENTS);

export const fileSchema = z.object({ key: id, name: z.string(), contentType: z.string(), size: z.int() });
