import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MB } from '#rules/common/files.js';
import { startCompany } from '#testkit/company.js';
import { addProject } from '../production/kit.js';
import { issueDrawing, phonePhoto } from './kit.js';

const company = await startCompany();
const { admin } = company;
after(company.close);

const { id: partnerCompanyId } = await admin.post('/partner-companies', { name: 'Erectors' });
const project = await addProject(company, 8, { partnerCompanyIds: [partnerCompanyId] });
const other = await addProject(company, 1);
const roles = ['production.view', 'field.write'];
const partner = await company.addPerson({ roles, partnerCompanyId, projectIds: [project.id] });
const outsider = await company.addPerson({ roles, projectIds: [other.id] });
const roleless = await company.addPerson({ roles: ['approval.use'], projectIds: [project.id] });

const photos = `${project.path}/photos`;
const small = await phonePhoto();
const inspect = (person, memberId, item, result, more) =>
  person.post('/inspections', { memberId, item, result, ...more });
const holdsOf = async (id) => (await admin.get(`/members/${id}`)).holds.map((hold) => hold.reason).sort();
const hoursAgo = (hours) => new Date(company.clock.now() - hours * 3600_000).toISOString();

test('a photo is stored upright, at 2048 px and with no location, beside a thumbnail', async () => {
  const original = await phonePhoto(4000, 3000);
  assert.ok((await sharp(original.bytes).metadata()).exif);
  const photo = await partner.upload(photos, original, { memberId: project.ids[0], caption: 'Base plate' });
  const stored = sharp(await admin.download(photo.fileKey));
  const { width, height, exif, xmp, orientation } = await stored.metadata();
  assert.deepEqual([width, height, exif, xmp, orientation], [1536, 2048, undefined, undefined, undefined]);
  const [red, , blue] = await stored.extract({ left: 1500, top: 9, width: 1, height: 1 }).raw().toBuffer();
  assert.ok(red > 200 && blue < 50);
  assert.equal((await sharp(await admin.download(photo.thumbnailKey)).metadata()).width, 360);
  assert.deepEqual((await admin.get(photos, { memberId: project.ids[0] })).items, [photo]);
});

test('a photo made of a stored file replaces that original, once', async () => {
  const { key } = await partner.upload('/files', small);
  const { url } = await partner.get(`/files/${key}/url`);
  const body = { projectId: project.id, fileKey: key };
  await assert.rejects(admin.post('/photos', body), { code: 'file_not_yours' });
  const send = () => partner.post('/photos', body, { 'idempotency-key': 'once' });
  const photo = await send();
  assert.deepEqual(await send(), photo);
  assert.equal((await sharp(await admin.download(photo.fileKey)).metadata()).exif, undefined);
  await assert.rejects(partner.get(url), { status: 403 });
});

test('what is not a whole picture or a PDF is refused with the reason', async () => {
  const svg = { name: 'a.svg', bytes: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>' };
  const { bytes } = await phonePhoto(2000, 2000);
  const cut = { name: 'cut.jpg', bytes: bytes.subarray(0, bytes.length / 2) };
  const drawing = (file) => admin.upload(`${project.path}/drawings`, file, { drawingNo: 'X', revision: 'A' });
  await assert.rejects(admin.upload(photos, svg), { code: 'not_an_image' });
  await assert.rejects(admin.upload(photos, cut), { code: 'bad_picture' });
  await assert.rejects(drawing(svg), { code: 'not_a_pdf' });
  await assert.rejects(drawing(small), { code: 'not_a_pdf' });
  await assert.rejects(drawing({ name: 'a.pdf', bytes: Buffer.alloc(100 * MB + 1) }), { status: 413 });
});

test('files and rows reach only those who may read the project', async () => {
  const memberId = project.ids[1];
  const photo = await admin.upload(photos, small, { memberId });
  const inspection = await inspect(admin, memberId, 'Weld', 'pass', { photoIds: [photo.id] });
  assert.deepEqual(inspection.photos, [{ ...photo, inInspection: true }]);
  const drawing = await issueDrawing(admin, project, 'GA-1', 'A');
  for (const key of [photo.fileKey, photo.thumbnailKey, drawing.fileKey]) {
    assert.ok((await partner.download(key)).length > 0);
    for (const person of [outsider, roleless]) await assert.rejects(person.download(key), { status: 403 });
  }
  for (const table of ['photos', 'inspections', 'inspectionPhotos', 'drawings']) {
    const read = (person) => company.queryAs(person, (db) => db.selectFrom(table).selectAll().execute());
    assert.notDeepEqual(await read(partner), []);
    assert.deepEqual([await read(outsider), await read(roleless)], [[], []]);
  }
  await assert.rejects(admin.upload(photos, small, { memberId: other.ids[0] }), { status: 403 });
  for (const [person, id] of [
    [partner, memberId],
    [admin, project.ids[0]],
    [admin, other.ids[0]],
  ]) {
    const borrowing = inspect(person, id, 'Weld', 'fail', { photoIds: [photo.id] });
    await assert.rejects(borrowing, { code: 'photo_not_yours' });
  }
});

test('each item holds a member until that item passes', async () => {
  const id = project.ids[2];
  const values = [{ name: 'Leg', value: 5.5, unit: 'mm' }];
  assert.deepEqual(
    (await inspect(admin, id, 'Weld size', 'fail', { values, remarks: 'Thin' })).values,
    values,
  );
  await inspect(admin, id, 'Paint', 'hold');
  assert.deepEqual(await holdsOf(id), ['Paint', 'Weld size: Thin']);
  await inspect(admin, id, ' weld  SIZE', 'pass');
  assert.deepEqual(await holdsOf(id), ['Paint']);
  await inspect(admin, id, 'Paint', 'pass');
  assert.equal((await admin.get(`/members/${id}`)).held, false);
});

test("a partner's pass lifts a partner's fail, and never an employee's", async () => {
  const id = project.ids[3];
  await inspect(admin, id, 'Weld', 'fail');
  for (const item of ['Weld', 'Bolts']) {
    for (const result of ['fail', 'pass']) await inspect(partner, id, item, result);
  }
  assert.deepEqual(await holdsOf(id), ['Weld']);
});

test('the latest result decides, in whatever order records arrive', async () => {
  const id = project.ids[4];
  await inspect(admin, id, 'Weld', 'pass', { at: hoursAgo(1) });
  await inspect(admin, id, 'Weld', 'fail', { at: hoursAgo(2) });
  await inspect(admin, id, 'Paint', 'fail', { at: hoursAgo(1) });
  await inspect(admin, id, 'Paint', 'pass', { at: hoursAgo(2) });
  assert.deepEqual(await holdsOf(id), ['Paint']);

  // A slow clock cannot hide a fail behind a pass that its author had seen.
  const { version: seenVersion } = await project.read();
  await inspect(admin, id, 'Weld', 'fail', { at: hoursAgo(30), seenVersion });
  assert.deepEqual(await holdsOf(id), ['Paint', 'Weld']);
});

test('the latest revision is the one issued last, whatever its label', async () => {
  const issue = (...names) => issueDrawing(admin, other, ...names);
  await issue('S-10', 'A');
  const first = await issue('S-2', 'B', { issuedOn: '2024-02-01' });
  const latest = await issue('s-2', '0');
  await issue('S-2', 'A', { issuedOn: '2024-01-01' });
  const list = async (query) =>
    (await admin.everyItem(`${other.path}/drawings`, { limit: 2, ...query })).map(
      ({ drawingNo, revision, isLatest }) => `${drawingNo} ${revision}${isLatest ? '*' : ''}`,
    );
  assert.deepEqual(await list(), ['s-2 0*', 'S-2 B', 'S-2 A', 'S-10 A*']);
  assert.deepEqual(await list({ q: '0' }), ['S-10 A*']);
  assert.deepEqual(await list({ drawingNo: 's-10' }), ['S-10 A*']);
  assert.deepEqual((await admin.get(`/drawings/${first.id}`)).latest, { id: latest.id, revision: '0' });
  await assert.rejects(issue('S-2', 'b'), { code: 'revision_exists' });
  await assert.rejects(issue('S-2', 'C', { issuedOn: '2199-01-01' }), { code: 'issued_in_future' });

  await Promise.all(['1', '2', '3'].map((revision) => issue('S-3', revision)));
  assert.equal((await list({ drawingNo: 'S-3' })).filter((line) => line.endsWith('*')).length, 1);
});

test('a wrong drawing is removed with its file, and the revision before it is the latest again', async () => {
  const right = await issueDrawing(admin, project, 'W-1', 'A');
  const wrong = await issueDrawing(admin, project, 'W-1', 'B');
  await assert.rejects(partner.delete(`/drawings/${wrong.id}`), { status: 403 });
  await admin.delete(`/drawings/${wrong.id}`);
  assert.equal((await partner.get(`/drawings/${right.id}`)).isLatest, true);
  await assert.rejects(admin.get(`/files/${wrong.fileKey}/url`), { status: 403 });
  assert.equal((await issueDrawing(admin, project, 'W-1', 'B')).isLatest, true);
});

test("a photo is removed by its author or a manager, unless it is an inspection's", async () => {
  const add = (person) => person.upload(photos, small);
  const [own, overseen, others, evidence] = await Promise.all([partner, partner, admin, partner].map(add));
  await inspect(partner, project.ids[0], 'Removal', 'pass', { photoIds: [evidence.id] });

  await partner.delete(`/photos/${own.id}`);
  await admin.delete(`/photos/${overseen.id}`);
  await assert.rejects(partner.delete(`/photos/${others.id}`), { status: 403 });
  await assert.rejects(admin.delete(`/photos/${evidence.id}`), { code: 'photo_in_inspection' });
  await company.queryAs(partner, (db) => db.deleteFrom('photos').where('id', '=', others.id).execute());

  const left = (await admin.everyItem(photos)).map(({ id }) => id);
  assert.deepEqual(
    [own, overseen, others, evidence].map(({ id }) => left.includes(id)),
    [false, false, true, true],
  );
  await assert.rejects(partner.get(`/files/${own.thumbnailKey}/url`), { status: 403 });
});
