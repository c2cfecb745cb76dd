import { z } from 'zod';
import { id, instant, plainDate } from '../common/fields.js';
import { MEMBER_COLUMNS } from './feed.js';
import { shipmentStatus, stage } from './inputs.js';
import { HOLD_CAUSES, REACHED_ON } from './stages.js';

const count = z.int();
const words = z.string();
const amount = z.object({ count, weightKg: z.number() });
const author = { at: instant, byUserId: id.nullable(), byName: words.nullable() };

const totalsSchema = z.object({
  memberTotal: count,
  memberShipped: count,
  progress: count,
  stageCounts: z.record(stage, count),
  stageWeightsKg: z.record(stage, z.number()),
  totalWeightKg: z.number(),
  heldCount: count,
  nextShipDate: plainDate.nullable().describe('The earliest planned date of a member that has not shipped'),
});

export const projectSchema = totalsSchema.extend({
  id,
  code: words,
  name: words,
  client: words,
  partnerCompanyIds: z.array(id),
  daysLate: count.nullable(),
  modelFileKey: id.nullable(),
  modelBytes: count.nullable(),
  modelRevision: count,
  archivedAt: instant.nullable(),
  version: count,
});

export const memberSchema = z.object({
  id,
  projectId: id,
  serial: count,
  mark: words,
  pieceNo: count,
  pieceCount: count,
  drawingNo: words,
  profile: words.nullable(),
  phase: words.nullable(),
  weightKg: z.number(),
  weightEstimated: z.boolean(),
  plannedShipDate: plainDate.nullable(),
  stage,
  stageAt: instant.nullable(),
  held: z.boolean(),
  shipmentId: id.nullable(),
  scannedAt: instant.nullable(),
});

const lineSchema = z.object({
  id: words,
  kind: words,
  stage: stage.nullable(),
  fromStage: stage.nullable(),
  shipmentId: id.nullable(),
  loadNo: count.nullable(),
  reason: words.nullable(),
  details: z.record(words, z.unknown()),
  ...author,
});
export const activitySchema = lineSchema.extend({
  count,
  marks: z.array(words),
  serials: z.array(count).describe('Its members, unless they are very many'),
});

export const memberDetailSchema = memberSchema.extend({
  interchangeable: z.boolean(),
  retiredAt: instant.nullable(),
  stageHistory: z.array(z.object({ stage, reason: words.nullable(), ...author })),
  history: z.array(lineSchema),
  holds: z.array(z.object({ id, cause: z.enum(HOLD_CAUSES), reason: words, ...author })),
});

export const resultsSchema = z.object({
  version: count,
  results: z.array(
    z.object({ memberId: id, outcome: words, from: stage.optional(), code: words.optional() }),
  ),
});

const loadSchema = z.object({
  id,
  projectId: id,
  loadNo: count,
  date: plainDate,
  truckNo: words,
  destination: words,
  capacityKg: z.number().nullable(),
  status: shipmentStatus,
  departedAt: instant.nullable(),
  deliveredAt: instant.nullable(),
  flagged: z.boolean().describe('It left with a hold that was set while its author had no signal'),
});
export const shipmentSchema = loadSchema.extend({
  projectCode: words,
  projectName: words,
  memberIds: z.array(id),
  scannedCount: count,
  totalWeightKg: z.number(),
});

const feedFields = {
  ...memberDetailSchema.shape,
  ...Object.fromEntries(Object.values(REACHED_ON).map((name) => [name, plainDate.nullable()])),
  stageBefore: stage.nullable(),
};
export const changesSchema = z.object({
  epoch: id,
  version: count,
  full: z.boolean().describe('Everything is here, so drop the old copy'),
  project: projectSchema,
  members: z.object(Object.fromEntries(MEMBER_COLUMNS.map((name) => [name, z.array(feedFields[name])]))),
  removedIds: z.array(id),
  shipments: z.array(loadSchema),
  removedShipmentIds: z.array(id),
});

export const figuresSchema = z.object({
  totals: totalsSchema,
  phases: z.array(totalsSchema.extend({ phase: words.nullable() })),
  curve: z.array(z.object({ date: plainDate, planned: count.nullable(), actual: count.nullable() })),
  weekStart: plainDate,
  week: z.record(words, amount),
  late: amount,
  held: amount,
  forecast: z.object({ date: plainDate, perWeek: z.number() }).nullable(),
});
