// npm runs this after an install in the project, and before it packs the project, also when it installs
// from a git address. The package holds the built web app, so that whoever installs it needs no toolchain.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

import { unlessInstalled } from './stamp.mjs';

const { npm_command: command, INIT_CWD: calledFrom = '.', NODE_ENV } = process.env;
const hasJustInstalled = ['install', 'ci'].includes(command) && realpathSync(calledFrom) === process.cwd();

// `npm pack` prints the tarball's name on standard output, and nothing else may.
if (!hasJustInstalled) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
else if (NODE_ENV !== 'production') await unlessInstalled(() => undefined);
