import { z } from 'zod';
import { id, instant, plainDate, requiredText, text } from '../common/fields.js';
import { MAX_ATTACHMENTS, MB } from '../common/files.js';

export const LONG_EDGE = 2048;
export const MAX_DRAWING_BYTES = 100 * MB;
export const MOST_VALUES = 50;
export const RESULTS = ['pass', 'fail', 'hold'];

const moment = instant.refine((at) => at >= '1970', 'Check the year.');

export const photoInput = z.object({
  projectId: id,
  memberId: id.nullish(),
  caption: text(500).default(''),
  takenAt: moment.optional(),
});

export const photoSchema = z.object({
  id,
  projectId: id,
  memberId: id.nullable(),
  mark: z.string().nullable(),
  fileKey: id,
  thumbnailKey: id,
  caption: z.string(),
  takenAt: instant,
  uploadedBy: id,
  uploadedByName: z.string(),
  inInspection: z.boolean(),
  uploadState: z.literal('done'),
});

const measured = z.object({ name: requiredText(100), value: z.number(), unit: text(20).default('') });

export const inspectionInput = z.object({
  memberId: id,
  item: requiredText(100),
  result: z.enum(RESULTS),
  values: z.array(measured).max(MOST_VALUES).default([]),
  remarks: text(2000).default(''),
  photoIds: z.array(id).max(MAX_ATTACHMENTS).default([]),
  // A record that waited on a device says when it was made, and which project version its author had seen.
  at: moment.optional(),
  seenVersion: z.int32().min(0).optional(),
});

export const inspectionSchema = z.object({
  id,
  projectId: id,
  memberId: id,
  item: z.string(),
  result: z.enum(RESULTS),
  values: z.array(z.object({ name: z.string(), value: z.number(), unit: z.string() })),
  remarks: z.string(),
  photoIds: z.array(id),
  photos: z.array(photoSchema),
  inspectorId: id,
  inspectorName: z.string(),
  at: instant,
  version: z.int(),
});

export const drawingInput = z.object({
  drawingNo: requiredText(200),
  revision: requiredText(20),
  issuedOn: plainDate.refine((date) => date >= '1900', 'Check the year.').optional(),
});

export const drawingSchema = z.object({
  id,
  projectId: id,
  drawingNo: z.string(),
  revision: z.string(),
  fileKey: id,
  isLatest: z.boolean(),
  issuedOn: plainDate,
  uploadedAt: instant,
});

export const drawingDetailSchema = drawingSchema.extend({ latest: z.object({ id, revision: z.string() }) });
