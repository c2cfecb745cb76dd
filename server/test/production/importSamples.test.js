import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { needsSamples, samplePath } from '#testkit/samples.js';
import { readModel } from '#viewer/format/readModel.js';
import { applyPreview, previewFile } from '../../src/demo/importing.js';

const sample = async (path) => ({ name: path.split('/').at(-1), bytes: await readFile(samplePath(path)) });

describe('real files through the API', needsSamples, () => {
  let company, admin;
  before(async () => ({ admin } = company = await startCompany()));
  after(() => company.close());

  async function importSample(path) {
    const { id } = await admin.post('/projects', { code: path.slice(-40), name: path });
    const preview = await previewFile(admin, id, await sample(path));
    await applyPreview(admin, preview);
    const { items } = await admin.get(`/projects/${id}/members`, { limit: 1000 });
    return { preview, members: items, project: await admin.get(`/projects/${id}`) };
  }
  const countOf = (members, mark) => members.filter((member) => member.mark === mark).length;

  test('every list gives the same 13 members', async () => {
    for (const name of (await readdir(samplePath('lists'))).filter((each) => each !== 'bad-rows.csv')) {
      const { preview, members, project } = await importSample(`lists/${name}`);
      assert.deepEqual(
        [preview.memberCount, preview.totalWeightKg, project.totalWeightKg],
        [13, 8124.6, 8124.6],
        name,
      );
      assert.deepEqual(
        ['C-12', 'B-204', '007', '1-2', '기둥-1'].map((mark) => countOf(members, mark)),
        [2, 6, 1, 3, 1],
        name,
      );
      const { drawingNo, profile, phase } = members.find(({ mark }) => mark === '007');
      assert.deepEqual([drawingNo, profile, phase], ['A-007', 'L-75x75x6', '2'], name);
    }
  });

  test('bad rows are named, and nothing can be applied', async () => {
    const { id } = await admin.post('/projects', { code: 'bad', name: 'Bad rows' });
    const preview = await previewFile(admin, id, await sample('lists/bad-rows.csv'));
    assert.equal(
      preview.message,
      'Line 3: Qty "two" is not a number. Line 4: Mark is empty. Line 5: Unit Weight (kg) "-5" is negative.',
    );
    await assert.rejects(admin.post(`/imports/${preview.id}/apply`, {}), { status: 409 });
  });

  test('every model gives its members, weight and geometry, and changes nothing a second time', async () => {
    for (const [name, expected] of Object.entries(
      JSON.parse(await readFile(samplePath('models/expected.json'))),
    )) {
      const { preview, members, project } = await importSample(`models/${name}`);
      assert.deepEqual(
        [preview.summary.added, project.memberTotal],
        [expected.members, expected.members],
        name,
      );
      const weightKg = expected.totalWeightKg ?? preview.totalWeightKg;
      assert.ok(
        Math.abs(project.totalWeightKg - weightKg) <= (name.includes('german') ? weightKg / 50 : 0.01),
        name,
      );
      for (const [mark, count] of Object.entries(expected.commonestMarks))
        assert.equal(countOf(members, mark), count);

      const bytes = await admin.download(project.modelFileKey);
      assert.equal(bytes.length, project.modelBytes);
      const { serials } = await readModel(new Uint8Array(bytes).buffer);
      assert.deepEqual(new Set(serials.filter(Boolean)), new Set(members.map(({ serial }) => serial)), name);

      const same = { added: 0, changed: 0, removed: 0, unchanged: expected.members };
      assert.deepEqual(
        (await previewFile(admin, project.id, await sample(`models/${name}`))).summary,
        same,
        name,
      );
      const exported = {
        name: 'export.xlsx',
        bytes: await admin.get(`/projects/${project.id}/members.xlsx`),
      };
      assert.deepEqual((await previewFile(admin, project.id, exported)).summary, same, name);
    }
  });
});
