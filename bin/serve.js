const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Metro puts a hash of the content in these files' names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/**
 * Serves a web export to this computer only. Port 0 takes any free port.
 * @param {string} folder
 * @param {number} port
 * @returns {Promise<import('node:http').Server>}
 */
async function serve(folder, port) {
  const files = sirv(folder, {
    // Looks at the disk for each request, so that an upgrade under a running server is served whole.
    dev: true,
    etag: true,
    setHeaders: (response, pathname) =>
      response.setHeader('Cache-Control', HASHED_NAME.test(pathname) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
  const server = createServer(files).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

module.exports = { serve };
