import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { restoreBackup } from '#platform/backup/restoreBackup.js';
import { openStorage } from '#platform/openStorage.js';
import { PASSWORD, startServer } from '#testkit/company.js';
import { readModel } from '#viewer/format/readModel.js';
import { previewFile } from '../../src/demo/importing.js';
import { signInAs } from '../../src/demo/people.js';
import { FORMATS, migrationChecksums } from './storedFormats.js';

// A data folder opens only under the PostgreSQL major version that made it.
const EMBEDDED_VERSION = '19';

for (const format of await readdir(FORMATS)) {
  test(`a company stored in format ${format} opens whole`, async (t) => {
    const folder = join(FORMATS, format);
    const { ids, logins, modelImportId, migrations } = JSON.parse(await readFile(join(folder, 'facts.json')));
    const current = await migrationChecksums();
    assert.deepEqual(
      { ...current, ...migrations },
      current,
      'A released migration changed. Add a new one instead.',
    );

    const server = await startServer({ onDisk: true, postgresUrl: null });
    t.after(server.close);
    assert.equal(
      (await readFile(join(server.settings.dataDir, 'database/PG_VERSION'), 'utf8')).trim(),
      EMBEDDED_VERSION,
    );
    await server.restart(async () => {
      const storage = await openStorage(server.settings);
      await restoreBackup(storage, folder, {}).finally(storage.close);
    });
    const [admin, employee] = await Promise.all(
      [logins.admin, logins.employee].map((id) => signInAs(server.url, id, PASSWORD)),
    );

    for (const kind of ['shipments', 'approvals', 'notices', 'events', 'todos']) {
      assert.equal((await employee.get(`/${kind}/${ids[kind]}`)).id, ids[kind]);
    }
    assert.equal(String(await employee.download(ids.files)), 'price');
    assert.equal((await employee.get(`/members/${ids.members}`)).stageHistory.at(-1).stage, 'painted');

    const project = await admin.get(`/projects/${ids.projects}`);
    const { serials } = await readModel(new Uint8Array(await admin.download(project.modelFileKey)).buffer);
    assert.deepEqual([project.memberTotal, serials.filter(Boolean).length], [6, 2]);
    const original = await admin.download((await admin.get(`/imports/${modelImportId}`)).fileKey);
    const { summary } = await previewFile(admin, project.id, { name: 'frame.ifc', bytes: original });
    assert.deepEqual([summary.added, summary.unchanged], [0, 2]);
  });
}
