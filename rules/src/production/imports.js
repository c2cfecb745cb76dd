import { z } from 'zod';
import { id, instant } from '../common/fields.js';
import { MB } from '../common/files.js';
import { remarkSchema, rowProblemSchema, tableChoicesSchema, tableLayoutSchema } from '../common/tables.js';
import { modelChoicesSchema } from '../model/choices.js';

export const MAX_MODEL_BYTES = 500 * MB;
export const CHANGE_KINDS = ['added', 'changed', 'removed'];

export const importChoices = z.object({
  ...tableChoicesSchema.shape,
  ...modelChoicesSchema.shape,
  repeatedMarks: z
    .enum(['same', 'new'])
    .optional()
    .describe(
      'Whether pieces whose mark the project has in another place or phase are those members, or more',
    ),
});

export const importApproval = z.object({
  replace: z.boolean().default(false).describe('Also retire the members that the file does not have'),
  previewNo: z.int().optional().describe('Refuse if the preview is no longer this one'),
});

const tally = z.object({ count: z.int(), weightKg: z.number() });
const tallies = (names) => z.object(Object.fromEntries(names.map((name) => [name, tally])));
const outcome = tallies([...CHANGE_KINDS, 'unchanged', 'kept', 'held', 'removedMade']);
const leavable = z.array(z.object({ name: z.string(), count: z.int(), leftOut: z.boolean() }));

const modelLayout = z.object({
  exporter: z.string().nullable(),
  sizeMetres: z.array(z.number()).nullable(),
  properties: z.object({
    chosen: z.record(z.string(), z.string().nullable()),
    candidates: z.array(z.looseObject({ key: z.string(), count: z.int(), numeric: z.boolean() })),
  }),
  kinds: leavable,
  materials: leavable,
});

export const importRowSchema = z.object({
  id,
  projectId: id,
  kind: z.enum(['model', 'list']),
  fileKey: id.describe('The original'),
  fileName: z.string(),
  status: z.enum(['working', 'ready', 'applied', 'failed']),
  step: z.enum(['reading', 'applying']).nullable(),
  progress: z.number(),
  replace: z.boolean(),
  summary: z
    .object({ added: z.int(), changed: z.int(), removed: z.int(), unchanged: z.int() })
    .nullable()
    .describe('In a preview, `removed` is what replacing would retire. Once applied, it is what was retired'),
  message: z.string().nullable(),
  createdAt: instant,
  createdByName: z.string(),
  appliedAt: instant.nullable(),
});

export const importSchema = importRowSchema.extend({
  previewNo: z.int(),
  choices: importChoices,
  failure: remarkSchema.nullable(),
  warnings: z.array(remarkSchema),
  problems: z.array(rowProblemSchema),
  problemCount: z.int(),
  memberCount: z.int().nullable(),
  totalWeightKg: z.number().nullable(),
  outcomes: z.object({ add: outcome, replace: outcome }).nullable(),
  repeatedMarks: z.enum(['same', 'new']).nullable().describe('How they were taken, if the file has any'),
  table: tableLayoutSchema.nullable(),
  model: modelLayout.nullable(),
});

const value = z.union([z.string(), z.number()]).nullable();

export const changeLinesSchema = z.object({
  total: z.int(),
  items: z.array(
    tally.extend({
      mark: z.string(),
      profile: z.string().nullable(),
      made: z.int().describe('How many are already made, and go on hold or are retired'),
      differences: z.array(z.object({ field: z.string(), from: value, to: value })),
    }),
  ),
});
