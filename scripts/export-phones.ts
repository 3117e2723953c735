import path from 'node:path';
import { ROOT, run } from './run';

export const PHONE_BUNDLES = path.join(ROOT, '.cache', 'phones');

// Hermes' compiler is not built for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

/** Bundles the app for both phones, which catches imports that only the web accepts. */
export const exportPhones = (output?: 'ignore') =>
  run(`expo export --platform ios --platform android --output-dir ../.cache/phones ${BYTECODE}`, 'frontend', output);
