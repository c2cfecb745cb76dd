export const VIEW_ROLES = ['production.view', 'production.manage'];
export const WORK_ROLES = ['field.write'];
export const MANAGE_ROLES = ['production.manage'];

/** Partners hold `field.write` too, so these routes also check that the person is an employee. */
export const YARD_ROLES = ['field.write', 'production.manage'];
