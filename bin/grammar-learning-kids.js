#!/usr/bin/env node
const { existsSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { version } = require('../package.json');
const { serve } = require('./serve');

const DEFAULT_PORT = '4747';

const HELP = `Usage: grammar-learning-kids [--port ${DEFAULT_PORT}]

Serves Grammar Learning Kids to the browser on this computer.

  --port <number>  The port to listen on (default ${DEFAULT_PORT}). The browser keeps students' work
                   for each address, so use the same port every time.
  --dir <folder>   Serve this web export in place of the built-in one.
  --version        Print the version.
  --help           Print this help.`;

/**
 * @param {string} text
 * @returns {number}
 */
function parsePort(text) {
  const port = Number(text);
  if (/^\d+$/.test(text) && port >= 1 && port <= 65535) return port;
  throw new Error(`--port takes a whole number from 1 to 65535, not "${text}".`);
}

/**
 * @param {NodeJS.ErrnoException & { port?: number }} error
 * @returns {string}
 */
function explain({ code, port, message }) {
  if (code === 'EADDRINUSE') {
    return (
      `Port ${port} is already in use. If the app is already running, open http://localhost:${port}\n` +
      "Otherwise close the program that uses the port. Another --port works too, but students' work stays with the old one."
    );
  }
  if (code === 'EACCES') return `This computer does not allow port ${port}. Choose one above 1023 with --port.`;
  return code?.startsWith('ERR_PARSE_ARGS') ? `${message}\n\n${HELP}` : message;
}

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: DEFAULT_PORT },
      dir: { type: 'string', default: path.join(__dirname, '../dist') },
      version: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const port = parsePort(values.port);
  if (!existsSync(path.join(values.dir, 'index.html'))) {
    throw new Error(`There is no web app in ${values.dir}. Build it with "npm run build:web".`);
  }
  await serve(values.dir, port);
  console.log(`Grammar Learning Kids is at http://localhost:${port}\nPress Ctrl+C to stop.`);
}

main().catch((error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
