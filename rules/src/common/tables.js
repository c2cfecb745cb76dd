import { z } from 'zod';
import { MB } from './files.js';

export const MAX_TABLE_BYTES = 20 * MB;
export const MAX_TABLE_ROWS = 100_000;

export const DECIMAL_MARKS = ['.', ','];
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

const name = z.string().max(100);

/** What a person may change in a table's preview. Whatever is absent is worked out from the file. */
export const tableChoicesSchema = z.object({
  sheet: name.optional(),
  headingLine: z.int().min(1).optional(),
  // From a field to its column, counted from 0, or to null for none.
  columns: z.record(name, z.int().min(0).nullable()).optional(),
  units: z.record(name, name).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

/** How a table was read. */
export const tableLayoutSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headingLine: z.int(),
  columns: z.array(
    z.object({
      heading: z.string(),
      examples: z.array(z.string()),
      field: z.string().nullable(),
      unit: z.string().nullable(),
    }),
  ),
  // The choices that this file needs, because some of its cells can be read in two ways.
  questions: z.array(z.enum(['decimalMark', 'dateOrder'])),
});

/** A warning or a fault: a code and its values for translation, and the same in English. */
export const remarkSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.unknown()),
  message: z.string(),
});

export const rowProblemSchema = remarkSchema.extend({ line: z.int() });
