import { z } from 'zod';
import { peopleQuery, personSchema, projectPeopleChanges, userChanges } from '#rules/accounts/schemas.js';
import { id, idParams, instant, pageQuery, pageSchema } from '#rules/common/fields.js';
import { changeAccess, changeProjectPeople } from './access.js';
import { resetPassword } from './credentials.js';
import { ACCOUNT_ADMINS, describe } from './describe.js';
import { listGrantableProjects, listPeople, readPerson, unlockPerson } from './people.js';

const one = { params: idParams, gives: personSchema };
const codeSchema = z.object({ loginId: z.string(), code: z.string(), expiresAt: instant });
const projectSchema = z.object({ id, code: z.string(), name: z.string(), partnerCompanyIds: z.array(id) });

export default async function peopleRoutes(api) {
  api.get(
    '/users',
    describe(ACCOUNT_ADMINS, 'Search the people whom you administer', {
      querystring: peopleQuery,
      gives: pageSchema(personSchema),
    }),
    ({ ctx, query }) => listPeople(ctx, query),
  );

  api.get('/users/:id', describe(ACCOUNT_ADMINS, 'One person', one), ({ ctx, params }) =>
    readPerson(ctx, params.id),
  );

  api.patch(
    '/users/:id',
    describe(ACCOUNT_ADMINS, "Change a person's access or details", { ...one, body: userChanges }),
    ({ ctx, params, body }) => changeAccess(ctx, params.id, body),
  );

  api.post(
    '/users/:id/unlock',
    describe(ACCOUNT_ADMINS, 'Lift the lock after wrong passwords', one),
    ({ ctx, params }) => unlockPerson(ctx, params.id),
  );

  api.post(
    '/users/:id/reset-code',
    describe({ ...ACCOUNT_ADMINS, secretAnswer: true }, 'Replace a password with a one-time code', {
      params: idParams,
      gives: codeSchema,
    }),
    ({ ctx, params }) => resetPassword(ctx, params.id),
  );

  api.get(
    '/grantable-projects',
    describe(ACCOUNT_ADMINS, 'The projects that you can give access to', {
      querystring: pageQuery,
      gives: pageSchema(projectSchema),
    }),
    ({ ctx, query }) => listGrantableProjects(ctx, query),
  );

  api.post(
    '/projects/:id/people',
    describe(ACCOUNT_ADMINS, 'Add people to a project, or take them off it', {
      params: idParams,
      body: projectPeopleChanges,
    }),
    ({ ctx, params, body }) => changeProjectPeople(ctx, params.id, body),
  );
}
