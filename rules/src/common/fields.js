import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true });
export const plainDate = z.iso.date();

/** Typed text. Composed (NFC), so that Korean from any keyboard or file compares equal. */
export const text = (longest) => z.string().trim().normalize().max(longest);
export const requiredText = (longest) => text(longest).min(1);

/** An optional field. Many programs send null for what they leave out, so that means the same. */
export const orDefault = (schema, fallback) => schema.nullish().transform((value) => value ?? fallback);

/** A yes or no in a query string or a multipart field. */
export const flag = z.stringbool();

/** The language of a document's own words. */
export const languageQuery = z.object({ language: z.enum(['en', 'ko']).default('en') });

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  cursor: z.string().max(2000).optional(),
});

export const pageSchema = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
