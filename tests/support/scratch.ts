import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let folder;

/** A path in a folder that is removed after the current test. */
export function scratchPath(name) {
  folder ??= mkdtempSync(join(tmpdir(), 'planner-'));
  return join(folder, name);
}

export function clearScratch() {
  if (folder) rmSync(folder, { recursive: true, force: true });
  folder = undefined;
}
