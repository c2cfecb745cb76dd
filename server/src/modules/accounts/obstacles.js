import { forbidden } from '#platform/refusals.js';

const MESSAGES = {
  own_access: 'Another admin must change your own access.',
  own_reset: 'Change your own password from your profile.',
  company_admin_only: 'Only a company admin can make or change an admin of the company or of a department.',
  senior_reset:
    'Only a company admin can reset the password of someone who is, or lately was, an approver or admin.',
  project_not_held: 'You can grant or remove only projects that you hold yourself.',
};

/** The 403 for something that an admin may not do. */
export const obstacleRefusal = (code) => forbidden(code, MESSAGES[code]);
