import { z } from 'zod';
import { ACCOUNT_ADMIN_ROLES } from '#rules/accounts/roles.js';

export const ANYONE = { public: true };
export const SIGNED_IN = {};
export const ACCOUNT_ADMINS = { roles: ACCOUNT_ADMIN_ROLES };
export const COMPANY_ADMINS = { roles: ['company.admin'] };

/** The options of a route in this area. `gives` is the schema of its answer. */
export const describe = (config, summary, { gives = z.object({}), ...takes } = {}) => ({
  config,
  schema: { tags: ['accounts'], summary, ...takes, response: { 200: gives } },
});
