// Makes a fresh clone ready to run. Later calls find nothing to do.
import { installPackages } from './packages.js';

installPackages();
await import('./build.js');
