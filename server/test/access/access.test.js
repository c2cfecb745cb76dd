import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PLAIN, requestFor } from './requests.js';
import { ACCESS, PUBLIC } from './table.js';
import { startWorld, undoEveryRequest } from './world.js';

const world = await startWorld();
const { company, people, ids, routes } = world;
after(company.close);

// What a route's schema leaves optional but its rules need, so that the request gets as far as the guards.
const memberIds = [ids.members];
const fileOfAdmin = {
  fileKey: (await people.admin.upload('/files', { name: 'staff.csv', bytes: 'ID,Name' })).key,
};
const GIVEN = {
  'POST /projects/{id}/stage-changes': { memberIds, stage: 'painted' },
  'POST /projects/{id}/holds/lift': { memberIds },
  'POST /staff-imports/preview': fileOfAdmin,
  'POST /staff-imports': fileOfAdmin,
};
undoEveryRequest(company);

const nameOf = ({ method, path }) => `${method} ${path}`;
const allowedOn = new Map(
  Object.entries(ACCESS).flatMap(([who, names]) => names.split(',').map((name) => [name.trim(), who])),
);

test('the table and the OpenAPI document name the same routes', () => {
  const described = routes.map(nameOf);
  assert.deepEqual(
    described.filter((name) => !allowedOn.has(name)),
    [],
    'Add these routes to table.js',
  );
  assert.deepEqual(
    [...allowedOn.keys()].filter((name) => !described.includes(name)),
    [],
  );
});

test('every route lets in exactly the people that the table names', async () => {
  const faults = [];
  for (const route of routes.filter((each) => allowedOn.has(nameOf(each)))) {
    const name = nameOf(route);
    const allowed = allowedOn.get(name);
    const request = requestFor(route, world, PLAIN, GIVEN[name]);

    const { body } = await company.anonymous.send(...request);
    if ((body.code === 'not_signed_in') === (allowed === PUBLIC))
      faults.push(`${name} with no token: ${body.code}`);
    if (allowed === PUBLIC) continue;

    for (const [kind, person] of Object.entries(people)) {
      const { status, body } = await person.send(...request);
      const isRight = allowed.split(' ').includes(kind) ? ![401, 403, 500].includes(status) : status === 403;
      if (!isRight) faults.push(`${name} as ${kind}: ${status} ${body.message ?? ''}`);
    }
  }
  assert.deepEqual(faults, []);
});

test("no list shows the outsider any of the department's things", async () => {
  const secrets = [
    'projects',
    'members',
    'shipments',
    'approvals',
    'notices',
    'events',
    'todos',
    'signup-requests',
  ];
  const seenBy = async (person) => {
    let seen = '';
    for (const route of routes.filter(({ method, path }) => method === 'GET' && !path.includes('{'))) {
      seen += JSON.stringify((await person.send(...requestFor(route, world, PLAIN))).body);
    }
    return secrets.filter((kind) => seen.includes(ids[kind]));
  };
  assert.deepEqual(await seenBy(people.outsider), []);
  assert.deepEqual(await seenBy(people.partner), ['projects', 'members', 'shipments']);
});
