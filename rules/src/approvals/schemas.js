import { z } from 'zod';
import { id, instant, orDefault, plainDate, requiredText, text } from '../common/fields.js';
import { attachmentKeys, fileSchema } from '../common/files.js';
import { daysBetween } from '../schedule/days.js';
import { MOST_STEPS } from './line.js';

export const TYPES = ['material', 'leave', 'draft'];
export const STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'];
export const MOST_ITEMS = 100;
const LONGEST_LEAVE_DAYS = 366;

export function checkLeaveDates({ startDate, endDate, halfDay }, check) {
  const refuse = (message) => check.addIssue({ code: 'custom', path: ['endDate'], message });
  if (endDate < startDate) refuse('The last day is before the first.');
  else if (halfDay && endDate !== startDate) refuse('A half day is on one date.');
  else if (daysBetween(startDate, endDate) >= LONGEST_LEAVE_DAYS) refuse('Ask for at most a year at a time.');
}

const item = z.object({
  name: requiredText(200),
  spec: text(200).default(''),
  qty: z.number().positive().max(1e9),
  unit: requiredText(20),
  neededBy: plainDate,
});

export const FIELDS = {
  material: z.object({ projectId: id.nullish(), items: z.array(item).min(1).max(MOST_ITEMS) }),
  leave: z
    .object({
      startDate: plainDate,
      endDate: plainDate,
      halfDay: z.boolean().default(false),
      reason: text(1000).default(''),
    })
    .superRefine(checkLeaveDates),
  draft: z.object({ body: requiredText(20_000) }),
};

export const requestOf = (type) =>
  z.object({
    type: z.literal(type),
    title: requiredText(200),
    fields: FIELDS[type],
    approverIds: z
      .array(id)
      .min(1)
      .max(MOST_STEPS)
      .refine((ids) => new Set(ids).size === ids.length, 'Each approver can be on the line once.'),
    attachmentKeys: orDefault(attachmentKeys, []),
  });

export const approvalInput = z.discriminatedUnion('type', TYPES.map(requestOf));

export const commentInput = z.object({ comment: text(2000).nullish() });
export const rejectionInput = z.object({ comment: requiredText(2000) });

export const grantInput = z.object({ granted: z.number().min(0).max(LONGEST_LEAVE_DAYS).multipleOf(0.5) });

export const approvalSchema = z.object({
  id,
  type: z.enum(TYPES),
  title: z.string(),
  requesterId: id,
  requesterName: z.string(),
  fields: z.record(z.string(), z.unknown()),
  attachmentKeys,
  steps: z.array(
    z.object({
      approverId: id,
      approverName: z.string(),
      state: z.enum(['waiting', 'pending', 'approved', 'rejected']),
      comment: z.string().optional(),
      at: instant.optional(),
    }),
  ),
  status: z.enum(STATUSES),
  createdAt: instant,
});

export const approvalDetailSchema = approvalSchema.extend({ attachments: z.array(fileSchema) });

export const balanceSchema = z.object({
  userId: id,
  year: z.int(),
  granted: z.number(),
  used: z.number(),
  pending: z.number(),
  remaining: z.number(),
});
