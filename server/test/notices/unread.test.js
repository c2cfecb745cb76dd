import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startCompany } from '#testkit/company.js';
import { post, unreadOf } from './kit.js';

test('the stored unread count equals the unread list, whatever happens at once', async (t) => {
  const company = await startCompany();
  t.after(() => company.close());
  const { admin } = company;
  const { id: partnerCompanyId } = await admin.post('/partner-companies', { name: 'Erectors' });
  const people = [admin, await company.addPerson(), await company.addPerson({ partnerCompanyId })];
  const paths = [`/notices/${(await post(admin)).id}`];

  const acts = {
    post: async ({ audience }) => paths.push(`/notices/${(await post(admin, { audience })).id}`),
    read: ({ person, path }) => person.post(`${path}/read`),
    readAll: ({ person }) => person.post('/notices/read-all'),
    move: ({ path, audience }) => admin.patch(path, { audience }),
    again: ({ path }) => admin.patch(path, { announceAgain: true }),
    withdraw: ({ path }) => admin.post(`${path}/withdraw`),
  };
  const step = fc.record({
    act: fc.constantFrom('post', 'post', 'read', 'read', 'read', 'move', ...Object.keys(acts)),
    person: fc.constantFrom(...people),
    back: fc.nat(2),
    audience: fc.constantFrom('all', 'employees', 'partners'),
  });

  let seenUnread = 0;
  for (const steps of fc.sample(fc.array(step, { minLength: 4, maxLength: 4 }), { seed: 5, numRuns: 30 })) {
    const run = (one) => acts[one.act]({ ...one, path: paths.at(-1 - (one.back % paths.length)) });
    const outcomes = await Promise.allSettled(steps.map(run));
    assert.deepEqual(
      outcomes.filter(({ reason }) => reason && ![403, 409].includes(reason.status)),
      [],
    );
    for (const person of people) {
      const unread = (await person.everyItem('/notices')).filter(({ read }) => !read);
      const { length } = unread;
      assert.deepEqual(await person.everyItem('/notices', { filter: 'unread', limit: 2 }), unread);
      assert.equal(await unreadOf(person), length);
      seenUnread += length;
    }
  }
  assert.ok(seenUnread > 0);
});
