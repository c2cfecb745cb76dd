import { z } from 'zod';
import { id, instant, pageQuery, requiredText, text } from '../common/fields.js';
import { anyPassword, newPassword } from './passwords.js';
import { ROLES } from './roles.js';

export const KINDS = ['employee', 'partner'];
export const STATUSES = ['pending', 'active', 'rejected', 'disabled'];

/** IDs ignore letter case and outer spaces. */
export const loginKeyOf = (loginId) => loginId.normalize('NFKC').trim().toLowerCase();

const loginId = requiredText(64);
const phone = text(40);
const access = { roles: z.array(z.enum(ROLES)).max(20), projectIds: z.array(id).max(5000) };

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZone = requiredText(64).refine(isTimeZone, 'Use a zone name such as Asia/Seoul.');

/** Days of the week, where 0 is Sunday. */
const workWeek = z
  .array(z.int().min(0).max(6))
  .min(1)
  .max(7)
  .overwrite((days) => [...new Set(days)].sort());

/** For an object with `loginId` and `password`. */
const unlikeId = z.refine(({ loginId, password }) => loginKeyOf(password) !== loginKeyOf(loginId), {
  path: ['password'],
  message: 'The password must differ from the ID.',
});

export const companyInput = z.object({ name: requiredText(100), timeZone, workWeek });

export const setupInput = z
  .object({
    code: requiredText(200),
    companyName: requiredText(100),
    timeZone,
    workWeek: workWeek.optional(),
    name: requiredText(100),
    loginId,
    password: newPassword,
  })
  .check(unlikeId);

export const signInInput = z.object({
  loginId,
  password: anyPassword,
  deviceName: text(200).optional(),
});

export const refreshInput = z.object({ refreshToken: z.string().max(500) });
export const signOutInput = z.union([refreshInput, z.object({ sessionId: id })]);

export const redeemInput = z
  .object({ loginId, code: requiredText(40), password: newPassword })
  .check(unlikeId);
export const passwordChange = z.object({ currentPassword: anyPassword, password: newPassword });
export const profileChanges = z.object({ phone });

const adminUserIds = z.array(id).max(50);
export const departmentInput = z.object({ name: requiredText(100), adminUserIds: adminUserIds.default([]) });
export const departmentChanges = z.object({ name: requiredText(100), adminUserIds }).partial();
export const partnerCompanyInput = z.object({ name: requiredText(100) });

export const signupInput = z
  .object({
    loginId,
    password: newPassword,
    name: requiredText(100),
    kind: z.enum(KINDS),
    partnerCompanyId: id.nullish(),
    departmentId: id,
    phone: requiredText(40),
    reason: requiredText(1000),
  })
  .refine((input) => input.kind === 'employee' || input.partnerCompanyId, {
    path: ['partnerCompanyId'],
    message: 'Choose your company.',
  })
  .check(unlikeId);

export const signupLookup = z.object({ id: z.string().trim().pipe(id) });
export const rejectionInput = z.object({ reason: requiredText(500) });

// The departments that list a person as admin.
const administeredDepartmentIds = z.array(id).max(1000);

export const accessInput = z.object({
  roles: access.roles,
  projectIds: access.projectIds.default([]),
  administeredDepartmentIds: administeredDepartmentIds.optional(),
});

export const userChanges = z
  .object({
    ...access,
    administeredDepartmentIds,
    status: z.enum(['active', 'disabled']),
    name: requiredText(100),
    phone,
    departmentId: id,
  })
  .partial();

const userIds = z.array(id).max(200).default([]);
export const projectPeopleChanges = z.object({ add: userIds, remove: userIds });

export const peopleQuery = pageQuery.extend({
  q: text(100).optional(),
  status: z.enum(STATUSES).optional(),
  kind: z.enum(KINDS).optional(),
  role: z.enum(ROLES).optional(),
  departmentId: id.optional(),
  partnerCompanyId: id.optional(),
  projectId: id.optional(),
});

export const userSchema = z.object({
  id,
  loginId: z.string(),
  name: z.string(),
  kind: z.enum(KINDS),
  partnerCompanyId: id.nullable(),
  departmentId: id,
  phone: z.string(),
  ...access,
  status: z.enum(STATUSES),
  pushEnabled: z.record(z.string(), z.boolean()),
  createdAt: instant,
});

const affiliation = { departmentName: z.string(), partnerCompanyName: z.string().nullable() };

/** A person as their admins see them. Without a password, they have a one-time code to use first. */
export const personSchema = userSchema.extend({
  ...affiliation,
  administeredDepartmentIds,
  hasPassword: z.boolean(),
  lockedUntil: instant.nullable(),
  lastSeenAt: instant.nullable(),
});

export const meSchema = userSchema.extend({
  ...affiliation,
  company: z.object({ name: z.string(), timeZone: z.string(), workWeek: z.array(z.int()), epoch: id }),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  sessionId: id,
  user: meSchema,
});

export const signupSchema = z.object({
  id,
  userId: id,
  ...userSchema.pick({
    loginId: true,
    name: true,
    kind: true,
    partnerCompanyId: true,
    departmentId: true,
    phone: true,
  }).shape,
  ...affiliation,
  reason: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  rejectionReason: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewerId: id.nullable(),
  reviewedAt: instant.nullable(),
  createdAt: instant,
});
