import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const samplePath = (path) =>
  fileURLToPath(new URL(`../../../../shared/samples/${path}`, import.meta.url));

/** Test options: the real-world samples live beside the project, and are not always there. */
export const needsSamples = { skip: !existsSync(samplePath('')) && '../shared/samples is not there' };
