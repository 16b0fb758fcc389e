/**
 * Builds the web app that the package ships. It is npm's `prepare` script, the only one that runs both for `npm pack`
 * and for an install from a git URL. npm also runs it after `npm install` in a checkout, which needs no build.
 */
const { execSync } = require('node:child_process');
const { existsSync, mkdirSync, realpathSync, unlinkSync } = require('node:fs');
const path = require('node:path');

const { name } = require('../package.json');

const root = path.resolve(__dirname, '..');
const isCalledInside = (realpathSync(process.env.INIT_CWD ?? root) + path.sep).startsWith(root + path.sep);
const isGlobal = process.env.npm_config_global === 'true';
const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const isNpmsOwnClone = path.basename(root).startsWith('git-clone');

/**
 * For `npm install --global <git URL>`, npm sets up a temporary clone with --global still on. That links the clone
 * where the package is about to be unpacked, and the command is gone once the clone is. An empty folder belongs there.
 * The link also wipes out the dependencies that npm had put there, which is why package.json bundles them.
 */
function undoLinkToClone() {
  const destination = path.join(execSync('npm root --global', { encoding: 'utf8' }).trim(), name);
  if (!existsSync(destination) || realpathSync(destination) !== root) return;
  unlinkSync(destination);
  mkdirSync(destination);
}

if (!isCalledInside || isPacking || (isGlobal && !isNpmsOwnClone)) {
  if (isGlobal && isNpmsOwnClone) undoLinkToClone();
  // stdout is left to npm, which prints the package's name there.
  execSync('npm run build:web', {
    cwd: root,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, DIST: '', BASE_PATH: '' },
  });
}
