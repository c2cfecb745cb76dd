// Builds the iOS and Android bundles, which catch imports that only the web accepts, and generates both
// native projects, which runs every config plugin. Neither needs a mobile SDK.
import { cpSync, rmSync } from 'node:fs';
import { root, runExpo } from './run.js';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', `${root}app/.expo/phones`, ...bytecode]);

// In a copy, which leaves no ios/ or android/ behind.
const copy = `${root}app/.expo/prebuild`;
try {
  for (const path of ['app.json', 'package.json', 'no-scanner-metrics.js', 'src/assets/images']) {
    cpSync(`${root}app/${path}`, `${copy}/${path}`, { recursive: true });
  }
  runExpo(['prebuild', copy, '--no-install']);
} finally {
  rmSync(copy, { recursive: true, force: true });
}
