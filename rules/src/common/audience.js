import { z } from 'zod';
import { id } from './fields.js';

export const AUDIENCES = ['all', 'employees', 'partners', 'department'];

export const EVERYONE = { audience: 'all', departmentId: null, projectId: null, partnerCompanyId: null };

export const includesPartners = (audience) => audience === 'all' || audience === 'partners';

/** Who an event or a notice is for. Spread into a schema, and add `checkAudience` with superRefine. */
export const audienceFields = {
  audience: z.enum(AUDIENCES),
  departmentId: id.nullish(),
  projectId: id.nullish(),
  partnerCompanyId: id.nullish(),
};

// Each of these is refused rather than ignored, since ignoring it would reach more people than meant.
export function checkAudience({ audience, departmentId, projectId, partnerCompanyId }, check) {
  const refuse = (field, message) => check.addIssue({ code: 'custom', path: [field], message });
  if (audience === 'department' && !departmentId) refuse('departmentId', 'Choose a department.');
  if (audience !== 'department' && departmentId)
    refuse('departmentId', 'Only the audience "department" takes one.');
  if (partnerCompanyId && projectId)
    refuse('projectId', 'Narrow to a project or a partner company, not both.');
  if (partnerCompanyId && !includesPartners(audience)) {
    refuse('partnerCompanyId', 'This audience has no partners in it.');
  }
}
