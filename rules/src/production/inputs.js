import { z } from 'zod';
import { id, instant, plainDate, requiredText, text } from '../common/fields.js';
import { HOLD_CAUSES, STAGES } from './stages.js';

export const MAX_MEMBERS = 100_000;
export const MAX_MEMBER_KG = 10_000_000;
export const MAX_LABELS = 5000;
export const SHIPMENT_STATUSES = ['planned', 'loaded', 'departed', 'delivered'];

export const stage = z.enum(STAGES);
export const shipmentStatus = z.enum(SHIPMENT_STATUSES);

const someIds = z.array(id).max(MAX_MEMBERS);
const memberIds = someIds.min(1);
const reason = text(500).nullish();
const optionalText = (longest) =>
  text(longest)
    .nullable()
    .transform((value) => value || null);
const workDate = plainDate.refine((date) => date >= '1970' && date < '2200', 'Check the year.');

/** A change that waited on a device says when it was made, and which project version its author had seen. */
const queued = { at: instant.optional(), seenVersion: z.int32().min(0).optional() };

const projectFields = {
  code: requiredText(40),
  name: requiredText(200),
  client: text(200),
  partnerCompanyIds: z.array(id).max(200),
};
export const projectInput = z.object({
  ...projectFields,
  client: projectFields.client.default(''),
  partnerCompanyIds: projectFields.partnerCompanyIds.default([]),
});
export const projectChanges = z.object({ ...projectFields, archived: z.boolean() }).partial();

const memberFields = {
  mark: requiredText(200),
  drawingNo: text(200),
  profile: optionalText(200),
  phase: optionalText(200),
  weightKg: z.number().min(0).max(MAX_MEMBER_KG),
  plannedShipDate: workDate.nullable(),
};
export const memberChanges = z.object(memberFields).partial();
export const memberInput = memberChanges
  .required({ mark: true, weightKg: true })
  .extend({ quantity: z.int().min(1).max(1000).default(1) });
export const planChanges = memberChanges.pick({ phase: true, plannedShipDate: true }).extend({ memberIds });
export const retirement = z.object({ memberIds, reason });

export const stageChange = z
  .object({
    memberIds: memberIds.optional(),
    mark: memberFields.mark.optional(),
    count: z.int().min(1).max(MAX_MEMBERS).optional(),
    stage,
    reason,
    ...queued,
  })
  .refine((change) => (change.memberIds ? !change.mark && !change.count : change.mark && change.count), {
    message: 'Give memberIds, or a mark and a count.',
  });

export const holdInput = z.object({ memberIds, reason: requiredText(500), ...queued });
export const holdLift = z.object({
  memberIds,
  cause: z.enum(HOLD_CAUSES).optional(),
  holdIds: someIds.min(1).optional(),
  reason,
  ...queued,
});

export const shipmentFields = z.object({
  date: workDate,
  truckNo: text(40),
  destination: requiredText(200),
  capacityKg: z.number().positive().max(MAX_MEMBER_KG).nullish(),
});
export const shipmentInput = shipmentFields.extend({
  id: id.optional().describe('Chosen by a device that plans the load with no signal'),
  projectId: id,
  memberIds: someIds.default([]),
  ...queued,
});
export const shipmentChanges = shipmentFields.partial();
export const loadChange = z.object({ add: someIds.default([]), remove: someIds.default([]), ...queued });
export const scanInput = z.object({
  memberIds,
  take: z.boolean().optional().describe('Take members that are meant for another load'),
  ...queued,
});
export const unloadInput = z.object({
  memberIds,
  remove: z.boolean().optional().describe('Also take them off the plan'),
  ...queued,
});
export const statusChange = z.object({
  status: shipmentStatus,
  reason,
  unscanned: z.enum(['left', 'stay']).optional().describe('What became of the members that were not scanned'),
  leftIds: someIds.optional().describe('Exactly which unscanned members left; the others stay behind'),
  ...queued,
});

export const LABEL_SHEETS = ['a4', 'letter', 'roll'];
export const labelRequest = z.object({
  memberIds: z.array(id).min(1).max(MAX_LABELS),
  sheet: z.enum(LABEL_SHEETS).default('a4'),
});
