import { z } from 'zod';
import { audienceFields, AUDIENCES, checkAudience } from '../common/audience.js';
import { flag, id, instant, pageQuery, orDefault, plainDate, requiredText, text } from '../common/fields.js';
import { MB } from '../common/files.js';
import { daysBetween } from './days.js';

const LONGEST_RANGE_DAYS = 400;
export const MAX_CALENDAR_BYTES = 20 * MB;
export const LONGEST = { title: 300, place: 500, notes: 20_000 };
export const LONGEST_REMINDER_MINUTES = 4 * 7 * 24 * 60;

// Apple keeps a birthday with no year in 1604.
const isKnownYear = (value) => value >= '1600' && value < '9999';
const inKnownYears = (schema) => schema.refine(isKnownYear, 'The year is out of range.');

export const calendarDate = inKnownYears(plainDate);
export const reminderMinutes = z.int().min(0).max(LONGEST_REMINDER_MINUTES).nullable();
const occurrenceKey = z.string().regex(/^\d{4}-\d\d-\d\d(_\d+)?$/);
const zoneName = z.string().max(100);

const moment = inKnownYears(
  z.union([plainDate, z.iso.datetime({ offset: true, local: true })], 'Give a date, or a date and a time.'),
).describe("A date if all day. Otherwise an instant, or a time with no offset on the event's clock.");

const eventFields = {
  title: requiredText(LONGEST.title),
  start: moment,
  end: moment,
  allDay: z.boolean(),
  ...audienceFields,
  place: text(LONGEST.place),
  notes: text(LONGEST.notes),
  timeZone: zoneName.describe("The clock that it repeats by; the company's by default"),
  rrule: z.string().max(2000).nullable().describe('An iCalendar RRULE, at most daily'),
  dayOff: z.boolean(),
  reminderMinutes,
};

const notify = z.boolean().default(true).describe('Whether its audience gets an alert');

export const newEventSchema = z
  .object(eventFields)
  .partial()
  .required({ title: true, start: true, end: true, audience: true })
  .extend({ dayOff: orDefault(eventFields.dayOff, false), notify })
  .superRefine(checkAudience);

const scopeFields = {
  scope: z.enum(['this', 'following', 'all']).optional().describe('"this" with an occurrence, else "all"'),
  occurrence: occurrenceKey.optional(),
};

export const eventChangesSchema = z
  .object(eventFields)
  .partial()
  .extend({ ...scopeFields, notify });

export const eventAudienceSchema = z.object(audienceFields).superRefine(checkAudience);
export const scopeQuery = z.object(scopeFields);

export const importFieldsSchema = z
  .object({ ...audienceFields, dayOff: flag.optional() })
  .superRefine(checkAudience);

export const rangeQuery = pageQuery
  .extend({
    limit: pageQuery.shape.limit.unwrap().default(1000),
    from: calendarDate,
    to: calendarDate,
    timeZone: zoneName.optional().describe("Whose days these are; the company's by default"),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'The range ends before it starts.' })
  .refine(({ from, to }) => daysBetween(from, to) < LONGEST_RANGE_DAYS, {
    path: ['to'],
    message: `A range is at most ${LONGEST_RANGE_DAYS} days.`,
  });

export const dateOrInstant = z.union([plainDate, instant]);

export const occurrenceSchema = z.object({
  id,
  occurrence: occurrenceKey.nullable().describe('Which repeat this is: the date that the rule gave it'),
  title: z.string(),
  start: dateOrInstant,
  end: dateOrInstant,
  allDay: z.boolean(),
  audience: z.enum(AUDIENCES),
  departmentId: id.nullable(),
  projectId: id.nullable(),
  partnerCompanyId: id.nullable(),
  place: z.string(),
  notes: z.string(),
  timeZone: z.string(),
  rrule: z.string().nullable(),
  dayOff: z.boolean(),
  reminderMinutes,
});

export const eventSchema = occurrenceSchema.extend({
  localStart: z.string().describe("The start on the event's own clock"),
  localEnd: z.string(),
  lastRepeat: plainDate.nullable(),
  audienceName: z.string().nullable().describe('Its department, project or partner company'),
  importName: z.string().nullable(),
});
