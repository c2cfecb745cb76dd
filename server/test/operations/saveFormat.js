// Saves a small company in today's format, for formats.test.js. Run it once for each release that adds a migration.
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { takeBackup } from '#platform/backup/takeBackup.js';
import { importFile } from '../../src/demo/importing.js';
import { startWorld } from '../access/world.js';
import { column, ifcText } from '../model/fixtures.js';
import { FORMATS, migrationChecksums } from './storedFormats.js';

const { company, people, ids } = await startWorld();
const bytes = ifcText([column('C-1', [0, 0, 0]), column('C-2', [5, 0, 0])]);
const modelImport = await importFile(people.admin, ids.projects, { name: 'frame.ifc', bytes });
await people.field.post(`/projects/${ids.projects}/stage-changes`, {
  memberIds: [ids.members],
  stage: 'painted',
});

const folder = join(FORMATS, String((await readdir(FORMATS).catch(() => [])).length + 1));
await takeBackup(company.api, folder);
const logins = Object.fromEntries(Object.entries(people).map(([kind, { loginId }]) => [kind, loginId]));
const facts = { ids, logins, modelImportId: modelImport.id, migrations: await migrationChecksums() };
await writeFile(join(folder, 'facts.json'), JSON.stringify(facts, null, 2));
await company.close();
