import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { eventually, listenAs } from '#testkit/live.js';
import { addProject } from './kit.js';

const company = await startCompany();
const { admin } = company;
after(company.close);

const painters = await admin.post('/partner-companies', { name: 'Painters' });
const a = await addProject(company, 3, { partnerCompanyIds: [painters.id] });
const b = await addProject(company, 3);
const [loadOfA, loadOfB] = [await a.plan([a.ids[0]]), await b.plan([b.ids[0]])];
for (const { path, ids } of [a, b])
  await admin.post(`${path}/holds`, { memberIds: [ids[1]], reason: 'Check' });

// B is in the partner's own list, but does not list their company.
const addPartner = (projectIds) =>
  company.addPerson({ partnerCompanyId: painters.id, roles: ['production.view', 'field.write'], projectIds });
const partner = await addPartner([a.id, b.id]);

test('Acceptance check 2: Partner access', async () => {
  assert.deepEqual(
    (await partner.get('/projects')).items.map(({ id }) => id),
    [a.id],
  );
  const parts = [
    '',
    '/members',
    '/changes',
    '/shipments',
    '/figures',
    '/activity',
    '/stage-map',
    '/stage-timeline',
  ];
  for (const part of parts) {
    await partner.get(a.path + part);
    await assert.rejects(partner.get(b.path + part), { status: 403 }, part);
  }
  await assert.rejects(partner.get(`/members/${b.ids[0]}`), { status: 403 });
  await assert.rejects(partner.get(`/shipments/${loadOfB.id}`), { status: 403 });
  await assert.rejects(b.move(b.ids, 'painted', {}, partner), { status: 403 });
  await assert.rejects(a.move(b.ids, 'painted', {}, partner), { status: 403 });
  for (const found of [await partner.get('/members', { q: 'b' }), await partner.get('/shipments')]) {
    assert.deepEqual([...new Set(found.items.map(({ projectId }) => projectId))], [a.id]);
  }
});

test('the database itself hides project B, with no filter in the query', async () => {
  await company.queryAs(partner, async (db) => {
    assert.deepEqual(await db.selectFrom('projects').select('id').execute(), [{ id: a.id }]);
    for (const table of ['members', 'shipments', 'holds', 'activity']) {
      assert.deepEqual(
        await db.selectFrom(table).select('projectId').distinct().execute(),
        [{ projectId: a.id }],
        table,
      );
    }
    const changed = await db.updateTable('members').set({ phase: 'Mine' }).returning('id').execute();
    assert.deepEqual(changed.map(({ id }) => id).sort(), [...a.ids].sort());
  });
  const pointAtB = (db) => db.updateTable('members').set({ shipmentId: loadOfB.id }).execute();
  await assert.rejects(company.queryAs(partner, pointAtB), { code: '23503' });
});

test("a partner moves stages and sets holds, but does none of the yard's work", async () => {
  await a.move([a.ids[2]], 'painted', {}, partner);
  await partner.post(`${a.path}/holds`, { memberIds: [a.ids[2]], reason: 'Runs' });
  const refused = { status: 403, code: 'employees_only' };
  await assert.rejects(partner.post(`${a.path}/holds/lift`, { memberIds: [a.ids[2]] }), refused);
  await assert.rejects(partner.post(`/shipments/${loadOfA.id}/scans`, { memberIds: [a.ids[0]] }), refused);
  await assert.rejects(partner.post(`/shipments/${loadOfA.id}/status`, { status: 'departed' }), refused);
  await admin.post(`/shipments/${loadOfA.id}/status`, { status: 'departed' });
  await assert.rejects(a.move([a.ids[0]], 'painted', { reason: 'Back' }, partner), refused);
});

test('a viewer changes nothing, through a route or in the database', async () => {
  const viewer = await company.addPerson({ roles: ['production.view'], projectIds: [a.id] });
  await assert.rejects(a.move(a.ids, 'inspected', {}, viewer), { status: 403 });
  const update = (db) => db.updateTable('members').set({ phase: 'Mine' }).returning('id').execute();
  assert.deepEqual(await company.queryAs(viewer, update), []);
});

test('live hints reach only those who may see the project, and stop when their company is dropped', async () => {
  const c = await addProject(company, 1, { partnerCompanyIds: [painters.id] });
  const listener = await addPartner([b.id, c.id]);
  const { socket, events } = await listenAs(company.url, listener);
  await b.move([b.ids[2]], 'painted');
  const { version } = await c.move(c.ids, 'painted');
  await eventually(() => events.length > 0);
  assert.deepEqual(events, [{ event: 'changed', topic: 'projects', projectId: c.id, version }]);

  await admin.patch(c.path, { partnerCompanyIds: [] });
  await eventually(() => socket.disconnected);
  await assert.rejects(listener.get(c.path), { status: 403 });
});
