import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import readWorkbook from 'read-excel-file/node';
import { startCompany } from '#testkit/company.js';
import { readModel } from '#viewer/format/readModel.js';
import { writeBuilding } from '../../src/demo/building/writeBuilding.js';
import { applyPreview, importFile, previewFile, settled } from '../../src/demo/importing.js';
import { addProject } from './kit.js';

let company, admin;
before(async () => ({ admin } = company = await startCompany()));
after(() => company.close());

const list = (...lines) => ({ name: 'list.csv', bytes: lines.join('\n') });
const membersOf = async ({ path }) => (await admin.get(`${path}/members`, { limit: 1000 })).items;
const idsOf = (members) => members.map(({ id }) => id);
const rechoose = async ({ id }, choices) =>
  settled(admin, await admin.post(`/imports/${id}/preview`, { choices }));

async function building(options) {
  const path = join(company.settings.dataDir, 'building.ifc');
  return { ...(await writeBuilding(path, options)), name: 'building.ifc', bytes: await readFile(path) };
}

async function drawnSerials(project) {
  const bytes = await admin.download((await project.read()).modelFileKey);
  return new Set((await readModel(new Uint8Array(bytes).buffer)).serials.filter(Boolean));
}

test('the same marks and places under new GlobalIds are the same members, with the same four painted', async () => {
  const project = await addProject(company);
  const first = await building({ members: 10 });
  await importFile(admin, project.id, first);
  const painted = idsOf(await membersOf(project)).slice(3, 7);
  await project.move(painted, 'painted');

  const bytes = first.bytes
    .toString('latin1')
    .replace(/(= IFC\w+\('.)([\w$]{21})'/g, (_, start, id) => `${start}${[...id].reverse().join('')}'`);
  assert.ok(bytes !== first.bytes.toString('latin1'));
  const { summary } = await importFile(admin, project.id, { name: 'copy.ifc', bytes });
  assert.deepEqual(summary, { added: 0, changed: 0, removed: 0, unchanged: 10 });
  assert.deepEqual(idsOf((await membersOf(project)).filter(({ stage }) => stage === 'painted')), painted);
});

test('phases add up to one model, and a revision holds changed steel and retires what it lacks', async () => {
  const project = await addProject(company);
  await importFile(admin, project.id, await building({ phases: [1, 2] }));
  await importFile(admin, project.id, await building({ phases: [3, 4] }));
  assert.equal((await drawnSerials(project)).size, 200);
  await project.move(idsOf(await membersOf(project)), 'fabricated');

  const revised = await building({ revision: 2 });
  const { outcomes } = await importFile(admin, project.id, revised, { replace: true });
  const members = await membersOf(project);
  const held = members.filter((member) => member.held);
  assert.deepEqual([members.length, held.length], [revised.members, outcomes.replace.held.count]);
  // A removed piece may also stand in for an added one of its mark, and then differ from it.
  assert.ok(held.length >= revised.changed && held.length <= revised.changed + revised.removed);
  assert.deepEqual(await drawnSerials(project), new Set(members.map(({ serial }) => serial)));
  const { stage, holds } = await admin.get(`/members/${held[0].id}`);
  assert.deepEqual([stage, holds.map(({ cause }) => cause)], ['fabricated', ['revision']]);
});

test('a list with opening stages and a model meet by mark, in either order', async () => {
  const model = await building({ members: 30 });
  const [modelFirst, listFirst] = [await addProject(company), await addProject(company)];
  await importFile(admin, modelFirst.id, model);
  const marks = list(
    'Mark,Status',
    ...(await membersOf(modelFirst)).map(({ mark }, at) => `${mark},${at < 6 ? '출하' : ''}`),
  );
  await importFile(admin, modelFirst.id, marks);
  await importFile(admin, listFirst.id, marks);
  await importFile(admin, listFirst.id, model);
  for (const project of [modelFirst, listFirst]) {
    const { memberTotal, progress, heldCount, totalWeightKg } = await project.read();
    assert.deepEqual([memberTotal, progress, heldCount, (await drawnSerials(project)).size], [30, 20, 0, 30]);
    assert.ok(Math.abs(totalWeightKg - model.weightKg) < 1);
  }
});

test('only replacing drops a quantity: the least advanced go, shipped ones stay, and a later list brings them back', async () => {
  const project = await addProject(company);
  const full = list('Mark,Qty,Unit weight kg,Stage', 'B-1,4,10,', 'C-1,1,20,shipped');
  const { fileKey } = await importFile(admin, project.id, full);
  assert.equal((await admin.download(fileKey)).toString(), full.bytes);
  const all = idsOf(await membersOf(project));
  await project.move(all.slice(2, 4), 'painted');

  const fewer = list('Mark,Qty,Unit weight kg', 'B-1,2,10');
  const preview = await previewFile(admin, project.id, fewer);
  assert.deepEqual([preview.summary.removed, (await applyPreview(admin, preview)).summary.removed], [2, 0]);
  assert.deepEqual(idsOf(await membersOf(project)), all);
  await importFile(admin, project.id, fewer, { replace: true });
  assert.deepEqual(idsOf(await membersOf(project)), all.slice(2));
  await importFile(admin, project.id, full);
  assert.deepEqual(idsOf(await membersOf(project)), all);
});

test('a preview goes stale with a change that bears on it, and not with other work', async () => {
  const project = await addProject(company, 2);
  const heavier = list('Mark,Weight kg', 'B-1,150');
  const [first, second] = [
    await previewFile(admin, project.id, heavier),
    await previewFile(admin, project.id, heavier),
  ];
  const stale = { status: 409, code: 'stale_preview' };
  await project.move([project.ids[0]], 'fabricated');
  await assert.rejects(applyPreview(admin, first), stale);

  const fresh = await rechoose(first);
  await rechoose(second);
  assert.deepEqual(fresh.outcomes.add.held, { count: 1, weightKg: 100 });
  await project.move([project.ids[1]], 'fabricated');
  await assert.rejects(applyPreview(admin, fresh, { previewNo: first.previewNo }), stale);
  await applyPreview(admin, fresh);
  await assert.rejects(applyPreview(admin, second), stale);
  await assert.rejects(applyPreview(admin, fresh), { code: 'already_applied' });
});

test('columns, units and left-out kinds can be chosen, and are remembered', async () => {
  const project = await addProject(company);
  const file = list('Kennung;Stück;Masse', 'T-1;2;1,5');
  const choices = { columns: { mark: 0, quantity: 1, unitWeight: 2 }, units: { unitWeight: 't' } };
  await applyPreview(admin, await rechoose(await previewFile(admin, project.id, file), choices));
  assert.equal((await previewFile(admin, (await addProject(company)).id, file)).totalWeightKg, 3000);

  const model = await building({ members: 10 });
  const preview = await previewFile(admin, project.id, model);
  const leaveOutKinds = preview.model.kinds.map(({ name }) => name);
  assert.equal((await rechoose(preview, { leaveOutKinds })).failure.code, 'all_left_out');
  await applyPreview(admin, await rechoose(preview, { properties: { profile: null } }));
  assert.equal((await previewFile(admin, project.id, model)).model.properties.chosen.profile, null);
});

test('a bad file gets a message that names the cause, and changes nothing', async () => {
  const project = await addProject(company, 1);
  const before = await project.read();
  const { bytes } = await building({ members: 10 });
  const cases = [
    ['cut.ifc', bytes.subarray(0, bytes.length / 2), /cut off/],
    ['empty.ifc', '', /empty/],
    ['drawing.ifc', '%PDF-1.7\n1 0 obj\n', /not an IFC model.*PDF/],
    ['bare.ifc', `${bytes.toString().split('DATA;')[0]}DATA;\nENDSEC;\nEND-ISO-10303-21;\n`, /no members/],
    ['many.csv', 'Mark,Qty\nA,60000\nB,60000', /120,000 pieces, and the limit is 100,000/],
    ['sums.csv', 'Mark,Qty,Unit weight kg,Total weight kg\nA,2,10,200', /Line 2: 2 × 10 kg is not the total/],
  ];
  for (const [name, content, cause] of cases) {
    const { status, message } = await previewFile(admin, project.id, { name, bytes: content });
    assert.equal(status, 'failed', name);
    assert.match(message, cause);
  }
  await assert.rejects(previewFile(admin, project.id, list('a'.repeat(21 << 20))), { status: 413 });
  assert.deepEqual(await project.read(), before);
});

test("imports and originals are for the project's managers, and its model for its people", async () => {
  const project = await addProject(company);
  const { id, fileKey } = await importFile(admin, project.id, await building({ members: 10 }));
  const { modelFileKey } = await project.read();
  const reader = await company.addPerson({ roles: ['production.view'], projectIds: [project.id] });
  const outsider = await company.addPerson({ roles: ['production.view', 'production.manage'] });
  await reader.download(modelFileKey);
  for (const person of [reader, outsider]) {
    for (const path of [`/imports/${id}`, `/files/${fileKey}/url`, `${project.path}/imports`]) {
      await assert.rejects(person.get(path), { status: 403 });
    }
    await assert.rejects(previewFile(person, project.id, list('Mark', 'A')), { status: 403 });
    assert.deepEqual(
      await company.queryAs(person, (db) => db.selectFrom('imports').select('id').execute()),
      [],
    );
  }
  await assert.rejects(outsider.download(modelFileKey), { status: 403 });
  await assert.rejects(outsider.get(`${project.path}/members.xlsx`), { status: 403 });
});

test('a Korean export has no English word, and imports again unchanged', async () => {
  const rows = ['planned', 'fabricated', 'painted', 'inspected', 'inspected'].map((stage, at) => ({
    mark: `${at}`,
    drawingNo: `1-${at}`,
    profile: '400',
    weightKg: 10.5,
    phase: '2',
    plannedShipDate: '2027-03-02',
    stage,
  }));
  const project = await addProject(company, rows);
  const shipment = await project.plan(project.ids.slice(-1), { truckNo: '82가1234', destination: '현장' });
  await admin.post(`/shipments/${shipment.id}/status`, { status: 'departed' });
  await admin.post(`${project.path}/holds`, { memberIds: project.ids.slice(0, 1), reason: '확인' });
  const exported = (of, what) => admin.get(`${of.path}/${what}.xlsx`, { language: 'ko' });

  const bytes = await exported(project, 'members');
  const sheets = [
    ...(await readWorkbook(bytes)),
    ...(await readWorkbook(await exported(project, 'shipments'))),
  ];
  const texts = sheets.flatMap(({ data }) => data.flat()).filter((cell) => typeof cell === 'string');
  assert.deepEqual(
    texts.filter((text) => /[a-z]{3}/i.test(text)),
    [],
  );

  const copy = await addProject(company);
  await importFile(admin, copy.id, { name: 'members.xlsx', bytes });
  const firstEight = async (file) => (await readWorkbook(file))[0].data.map((row) => row.slice(0, 8));
  assert.deepEqual(await firstEight(await exported(copy, 'members')), await firstEight(bytes));
});

test('exports keep text as text, and an exported list imports again unchanged', async () => {
  const marks = ['=1+1', '<b>', '007', '1-2', 'Total', 'Mark', '기둥-1', '007', 'Phase 1 total'];
  const rows = marks.map((mark, at) => ({
    mark,
    weightKg: 10.12345 * at,
    phase: at % 2 ? '01' : null,
    plannedShipDate: '2027-03-02',
  }));
  const project = await addProject(company, rows);
  const shipment = await project.plan(project.ids.slice(0, 2), { destination: '=HYPERLINK("x")' });
  await admin.post(`/shipments/${shipment.id}/status`, { status: 'departed' });

  const bytes = await admin.get(`${project.path}/members.xlsx`);
  const again = await previewFile(admin, project.id, { name: 'members.xlsx', bytes });
  assert.deepEqual(
    [again.summary, again.warnings],
    [{ added: 0, changed: 0, removed: 0, unchanged: marks.length }, []],
  );
  const copy = await addProject(company);
  await importFile(admin, copy.id, { name: 'members.xlsx', bytes });
  const described = async (of) =>
    (await membersOf(of))
      .map(({ mark, weightKg, phase, stage, plannedShipDate }) =>
        [mark, weightKg, phase, stage, plannedShipDate].join(),
      )
      .sort();
  assert.deepEqual(await described(copy), await described(project));

  const [loads, cargo] = await readWorkbook(await admin.get(`${project.path}/shipments.xlsx`));
  assert.deepEqual(loads.data[1].slice(3, 6), ['=HYPERLINK("x")', 'departed', 2]);
  assert.deepEqual(
    cargo.data.slice(1).map((row) => row[1]),
    ['<b>', '=1+1'],
  );
});
