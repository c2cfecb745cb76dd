import { z } from 'zod';
import { idempotencyKeyOf } from '#platform/http/idempotency.js';
import { accessInput, rejectionInput, signupInput, signupSchema } from '#rules/accounts/schemas.js';
import { id, idParams, pageQuery, pageSchema } from '#rules/common/fields.js';
import { ACCOUNT_ADMINS, ANYONE, describe } from './describe.js';
import {
  approveSignup,
  listSignups,
  readSignup,
  rejectSignup,
  requestSignup,
  signupOptions,
  signupStatus,
} from './signups.js';

const names = z.array(z.object({ id, name: z.string() }));
const one = { params: idParams, gives: signupSchema };

export default async function signupRoutes(api) {
  api.get(
    '/signup-options',
    describe(ANYONE, 'The names that the sign-up form offers', {
      gives: z.object({ departments: names, partnerCompanies: names }),
    }),
    () => signupOptions(api.database.db),
  );

  api.post(
    '/signup-requests',
    describe(ANYONE, 'Ask for an account', {
      body: signupInput,
      gives: signupSchema.pick({ id: true, status: true }),
    }),
    (request) => requestSignup(api, request.body, idempotencyKeyOf(request)),
  );

  api.get(
    '/signup-requests/:id/status',
    describe(ANYONE, 'Look up a request by its ID', {
      params: idParams,
      gives: signupSchema.pick({ id: true, status: true, rejectionReason: true, createdAt: true }),
    }),
    ({ params }) => signupStatus(api.database.db, params.id),
  );

  api.get(
    '/signup-requests',
    describe(ACCOUNT_ADMINS, 'The requests to your departments', {
      querystring: pageQuery.extend({ status: signupSchema.shape.status.optional() }),
      gives: pageSchema(signupSchema),
    }),
    ({ ctx, query }) => listSignups(ctx, query),
  );

  api.get('/signup-requests/:id', describe(ACCOUNT_ADMINS, 'One request', one), ({ ctx, params }) =>
    readSignup(ctx, params.id),
  );

  api.post(
    '/signup-requests/:id/approve',
    describe(ACCOUNT_ADMINS, 'Let a person in', { ...one, body: accessInput }),
    ({ ctx, params, body }) => approveSignup(ctx, params.id, body),
  );

  api.post(
    '/signup-requests/:id/reject',
    describe(ACCOUNT_ADMINS, 'Turn a request down', { ...one, body: rejectionInput }),
    ({ ctx, params, body }) => rejectSignup(ctx, params.id, body),
  );
}
