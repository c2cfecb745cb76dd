// Builds the iOS and Android bundles, which catch imports that only the web accepts.
import { root, runExpo } from './run.js';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', `${root}app/.expo/phones`, ...bytecode]);
