import { ACCOUNT_ADMIN_ROLES } from '#rules/accounts/roles.js';
import { accessInput, signupInput, signupSchema, userChanges, userSchema } from '#rules/accounts/schemas.js';
import { idParams } from '#rules/common/fields.js';
import { changeAccess } from './access.js';
import { approveSignup, requestSignup } from './signups.js';

const tags = ['accounts'];
const config = { roles: ACCOUNT_ADMIN_ROLES };

export default async function peopleRoutes(api) {
  api.post(
    '/signup-requests',
    {
      config: { public: true },
      schema: {
        tags,
        summary: 'Ask for an account',
        body: signupInput,
        response: { 200: signupSchema.pick({ id: true, status: true }) },
      },
    },
    ({ body }) => requestSignup(api, body),
  );

  api.post(
    '/signup-requests/:id/approve',
    {
      config,
      schema: {
        tags,
        summary: 'Let a person in',
        params: idParams,
        body: accessInput,
        response: { 200: signupSchema },
      },
    },
    ({ ctx, params, body }) => approveSignup(ctx, params.id, body),
  );

  api.patch(
    '/users/:id',
    {
      config,
      schema: {
        tags,
        summary: "Change a person's access",
        params: idParams,
        body: userChanges,
        response: { 200: userSchema },
      },
    },
    ({ ctx, params, body }) => changeAccess(ctx, params.id, body),
  );
}
