// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from 'node:fs';

import { expo } from './expo.mjs';

// Expo exports only to a folder inside the project.
const folder = mkdtempSync('node_modules/.export-');
try {
  // Hermes's compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
