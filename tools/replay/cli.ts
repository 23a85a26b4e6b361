import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { sqliteStorage } from '@/device/storage/sqlite-storage';

import { sqliteFile } from '../sqlite-file';
import { parseCase } from './case-format';
import { Replay } from './replay';

async function replayFile(file: string) {
  const folder = await mkdtemp(join(tmpdir(), 'replay-'));
  const replay = new Replay(sqliteStorage(sqliteFile(join(folder, 'planner.db'))));
  try {
    // npm runs scripts from the project's root, and says where the user was.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
    await replay.play(parseCase(JSON.parse(new TextDecoder().decode(bytes))));
  } finally {
    for (const shown of replay.shown) console.log(JSON.stringify(shown));
    await replay.store.close();
    await rm(folder, { recursive: true });
  }
}

async function main(files: string[]) {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    await replayFile(file).catch((error: Error) => {
      console.error(`${file}: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

void main(process.argv.slice(2));
