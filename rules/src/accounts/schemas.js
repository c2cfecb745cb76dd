import { z } from 'zod';
import { id, instant, requiredText, text } from '../common/fields.js';
import { ROLES } from './roles.js';

export const KINDS = ['employee', 'partner'];
export const STATUSES = ['pending', 'active', 'rejected', 'disabled'];

/** IDs ignore letter case and outer spaces. */
export const loginKeyOf = (loginId) => loginId.normalize('NFKC').trim().toLowerCase();

const loginId = requiredText(64);
const newPassword = z.string().min(8).max(200);
const access = { roles: z.array(z.enum(ROLES)).max(20), projectIds: z.array(id).max(5000) };

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZone = requiredText(64).refine(isTimeZone, 'Use a zone name such as Asia/Seoul.');

export const setupInput = z.object({
  code: requiredText(200),
  companyName: requiredText(100),
  timeZone,
  name: requiredText(100),
  loginId,
  password: newPassword,
});

export const signInInput = z.object({
  loginId,
  password: z.string().min(1).max(200),
  deviceName: text(200).optional(),
});

export const refreshInput = z.object({ refreshToken: z.string().max(500) });

export const departmentInput = z.object({
  name: requiredText(100),
  adminUserIds: z.array(id).max(50).default([]),
});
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
  });

export const accessInput = z.object({ roles: access.roles, projectIds: access.projectIds.default([]) });
export const userChanges = z.object({ ...access, status: z.enum(['active', 'disabled']) }).partial();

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

export const meSchema = userSchema.extend({
  company: z.object({ name: z.string(), timeZone: z.string(), workWeek: z.array(z.int()), epoch: id }),
});

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: meSchema });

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
  reason: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reviewerId: id.nullable(),
  reviewedAt: instant.nullable(),
  createdAt: instant,
});
