import { z } from 'zod';
import { id, instant } from '../common/fields.js';
import { ALERT_CATEGORIES } from './categories.js';

const category = z.enum(ALERT_CATEGORIES);

export const pushEnabledChanges = z.partialRecord(category, z.boolean());

export const alertSchema = z.object({
  id,
  category,
  kind: z.string(),
  title: z.string(),
  params: z.record(z.string(), z.unknown()),
  link: z.string(),
  readAt: instant.nullable(),
  createdAt: instant,
});
