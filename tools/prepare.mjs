// npm runs this before it packs the project, also when it installs from a git address. The package
// holds the built web app, so that whoever installs it needs no toolchain.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, INIT_CWD: calledFrom = '.' } = process.env;
const isDeveloperInstall =
  command !== 'pack' && command !== 'publish' && realpathSync(calledFrom) === process.cwd();

// `npm pack` prints the tarball's name on standard output, and nothing else may.
if (!isDeveloperInstall) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
