export const ROLES = [
  'production.view',
  'field.write',
  'production.manage',
  'approval.use',
  'approval.admin',
  'notice.post',
  'signup.review',
  'company.admin',
];

export const PARTNER_ROLES = ['production.view', 'field.write'];

export const ACCOUNT_ADMIN_ROLES = ['signup.review', 'company.admin'];

/** Holders of these decide for others, so only a company admin may reset their password. */
export const SENIOR_ROLES = ['approval.admin', ...ACCOUNT_ADMIN_ROLES];

const OFFICE = ['production.view', 'approval.use'];

/** The roles of the five kinds of user. */
export const PRESETS = {
  employee: OFFICE,
  approver: [...OFFICE, 'approval.admin'],
  field: [...OFFICE, 'field.write'],
  partner: PARTNER_ROLES,
  departmentAdmin: [...OFFICE, 'notice.post', 'signup.review'],
};

export const presetsFor = (kind) =>
  Object.keys(PRESETS).filter((name) => (name === 'partner') === (kind === 'partner'));

/** The preset that has exactly these roles, if there is one. */
export const presetOf = ({ kind, roles }) =>
  presetsFor(kind).find(
    (name) => PRESETS[name].length === roles.length && PRESETS[name].every((role) => roles.includes(role)),
  );

export const isCompanyAdmin = (person) => person.roles.includes('company.admin');

export const isSenior = (person) => person.roles.some((role) => SENIOR_ROLES.includes(role));

/** The roles that `actor` can give to a person of this kind. */
export function grantableRoles(actor, kind) {
  if (kind === 'partner') return PARTNER_ROLES;
  return ROLES.filter((role) => role !== 'company.admin' || isCompanyAdmin(actor));
}

/** Why an admin may not edit this person of their departments, as an error code; undefined if they may. */
export function editObstacle(actor, person) {
  if (isCompanyAdmin(actor)) return undefined;
  if (person.id === actor.id) return 'own_access';
  return isCompanyAdmin(person) ? 'company_admin_only' : undefined;
}

/** The same for resetting their password. */
export function resetObstacle(actor, person) {
  if (person.id === actor.id) return 'own_reset';
  return !isCompanyAdmin(actor) && isSenior(person) ? 'senior_reset' : undefined;
}
