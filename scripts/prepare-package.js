/**
 * Builds the web app that the package ships. It is npm's `prepare` script, the only one that runs both for `npm pack`
 * and for an install from a git URL. npm also runs it after `npm install` in a checkout, which needs no build.
 */
const { execSync } = require('node:child_process');
const { realpathSync } = require('node:fs');
const path = require('node:path');

const root = path.resolve(__dirname, '..');
const calledFrom = realpathSync(process.env.INIT_CWD ?? root);
const isGlobal = process.env.npm_config_global === 'true';
const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const isSettingUpCheckout = (calledFrom + path.sep).startsWith(root + path.sep) && !isGlobal && !isPacking;

if (!isSettingUpCheckout) {
  // stdout is left to npm, which prints the package's name there.
  execSync('npm run build:web', {
    cwd: root,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, DIST: '', BASE_PATH: '' },
  });
}
