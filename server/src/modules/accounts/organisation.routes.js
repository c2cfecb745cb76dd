import { z } from 'zod';
import { departmentChanges, departmentInput, partnerCompanyInput } from '#rules/accounts/schemas.js';
import { id, idParams, pageQuery, pageSchema } from '#rules/common/fields.js';
import { COMPANY_ADMINS, describe, SIGNED_IN } from './describe.js';
import {
  addUnit,
  changeUnit,
  DEPARTMENTS,
  listUnits,
  PARTNER_COMPANIES,
  removeUnit,
} from './organisation.js';

const named = z.object({ id, name: z.string() });

const RESOURCES = [
  {
    path: '/departments',
    noun: 'department',
    kind: DEPARTMENTS,
    input: departmentInput,
    changes: departmentChanges,
    gives: named.extend({
      adminUserIds: z.array(id),
      adminNames: z.array(z.string()),
      administered: z.boolean().describe('Whether the caller manages its people'),
    }),
  },
  {
    path: '/partner-companies',
    noun: 'partner company',
    kind: PARTNER_COMPANIES,
    input: partnerCompanyInput,
    changes: partnerCompanyInput,
    gives: named,
  },
];

export default async function organisationRoutes(api) {
  for (const { path, noun, kind, input, changes, gives } of RESOURCES) {
    api.get(
      path,
      describe(SIGNED_IN, `Every ${noun}, by name`, { querystring: pageQuery, gives: pageSchema(gives) }),
      ({ ctx, query }) => listUnits(ctx, kind, query),
    );

    api.post(path, describe(COMPANY_ADMINS, `Add a ${noun}`, { body: input, gives }), ({ ctx, body }) =>
      addUnit(ctx, kind, body),
    );

    api.patch(
      `${path}/:id`,
      describe(COMPANY_ADMINS, `Change a ${noun}`, { params: idParams, body: changes, gives }),
      ({ ctx, params, body }) => changeUnit(ctx, kind, params.id, body),
    );

    api.delete(
      `${path}/:id`,
      describe(COMPANY_ADMINS, `Remove a ${noun} that nothing belongs to`, { params: idParams, gives }),
      ({ ctx, params }) => removeUnit(ctx, kind, params.id),
    );
  }
}
