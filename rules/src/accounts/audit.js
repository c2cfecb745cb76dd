/** Patterns of action names, valid in JavaScript and in SQL. Any other action is one of the `overrides`. */
export const AUDIT_GROUPS = {
  signIns: '^sign(ed)?_in',
  access:
    '^(access|admin|company|department|partner_company|password|signup|unlocked|codes|leave|project_(created|changed))',
  imports: 'import',
};

export const auditGroupOf = (action) =>
  Object.keys(AUDIT_GROUPS).find((group) => new RegExp(AUDIT_GROUPS[group]).test(action)) ?? 'overrides';
