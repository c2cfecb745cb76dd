import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { needsSamples, samplePath } from '../../../server/test/kit/samples.js';
import { writeBuilding } from '../../../server/src/demo/building/writeBuilding.js';
import { modelFileOf } from '../../../server/test/model/kit.js';

/** Writes a generated building as IFC, for the length of `use(path, totals)`. */
export async function withBuilding(options, use) {
  const folder = await mkdtemp(join(tmpdir(), 'building-'));
  try {
    const path = join(folder, 'building.ifc');
    return await use(path, await writeBuilding(path, { seed: 4, ...options }));
  } finally {
    await rm(folder, { recursive: true });
  }
}

const generated = (type, members) => ({
  name: `a generated ${type} of ${members} members`,
  load: () => withBuilding({ type, members }, (path) => modelFileOf(path)),
});
const sample = (name) => ({ name, ...needsSamples, load: () => modelFileOf(samplePath(`models/${name}`)) });

/** Each is `{name, skip, load}`, where `load` gives the model file. */
export const TEST_MODELS = [
  generated('shed', 300),
  generated('frame', 1000),
  ...['tekla-steel', 'tekla-german', 'hicad-railings', 'archicad-steel', 'revit-mixed'].map((name) =>
    sample(`${name}.ifc`),
  ),
];
