import fs from 'node:fs';
import path from 'node:path';

const SOURCE = path.join(__dirname, '../../src');

function filesIn(folder, ending) {
  const names = fs.readdirSync(path.join(SOURCE, folder), { recursive: true });
  return names.filter((name) => name.endsWith(ending)).map((name) => [name, path.join(SOURCE, folder, name)]);
}

export const loadFolder = (folder, ending) =>
  filesIn(folder, ending).map(([name, file]) => [name, require(file)]);

export const readSources = () =>
  filesIn('.', '.js').map(([name, file]) => [name, fs.readFileSync(file, 'utf8')]);
