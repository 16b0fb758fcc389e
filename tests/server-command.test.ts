import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, get, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serve } from '@/bin/serve';
import { bin, dependencies, version } from '@/package.json';

const COMMAND = path.resolve(__dirname, '..', bin['grammar-learning-kids']);
const WASM = `sqlite.${'a1'.repeat(16)}.wasm`;

const parent = mkdtempSync(path.join(tmpdir(), 'server-command-'));
const site = path.join(parent, 'site');

const portOf = (server: Server): number => (server.address() as AddressInfo).port;
const runCommand = (...args: string[]) =>
  spawnSync(process.execPath, [COMMAND, ...args], { encoding: 'utf8', timeout: 30_000 });

async function occupyPort(): Promise<Server> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

beforeAll(() => {
  mkdirSync(site);
  writeFileSync(path.join(site, 'index.html'), '<title>The app</title>');
  writeFileSync(path.join(site, 'service-worker.js'), '');
  writeFileSync(path.join(site, WASM), '');
  writeFileSync(path.join(parent, 'outside.txt'), 'Not part of the app');
});

afterAll(() => rmSync(parent, { recursive: true }));

describe('the running command', () => {
  let child: ChildProcess;
  let port: number;
  let greeting: string;

  const request = (file: string): Promise<Response> => fetch(`http://127.0.0.1:${port}/${file}`);

  beforeAll(async () => {
    const placeholder = await occupyPort();
    port = portOf(placeholder);
    await once(placeholder.close(), 'close');
    child = spawn(process.execPath, [COMMAND, '--port', String(port), '--dir', site]);
    greeting = String(await once(child.stdout!, 'data'));
  });

  afterAll(() => void child.kill());

  test('prints its address and serves the app there', async () => {
    expect(greeting).toContain(`http://localhost:${port}`);
    expect(await (await request('')).text()).toBe('<title>The app</title>');
  });

  test('serves WebAssembly with the type that lets it compile while it loads', async () => {
    expect((await request(WASM)).headers.get('content-type')).toBe('application/wasm');
  });

  test('lets the browser keep hashed files, and makes it ask again for those that announce a release', async () => {
    expect((await request(WASM)).headers.get('cache-control')).toContain('immutable');
    expect((await request('')).headers.get('cache-control')).toBe('no-cache');
    expect((await request('service-worker.js')).headers.get('cache-control')).toBe('no-cache');
  });

  test.each(['/missing.js', '/../outside.txt', '/%2e%2e/outside.txt', '/%E0%A4%A'])(
    'answers 404 for %s',
    async (url) => {
      // fetch would tidy the path before sending it.
      const response = await new Promise<IncomingMessage>((resolve) =>
        get({ host: '127.0.0.1', port, path: url }, resolve),
      );
      expect(response.resume().statusCode).toBe(404);
    },
  );
});

test('the server listens to this computer only', async () => {
  const server = await serve(site, 0);
  const { address } = server.address() as AddressInfo;
  server.close();
  expect(address).toBe('127.0.0.1');
});

test('a busy port is an error, not a move to another port', async () => {
  const other = await occupyPort();
  const port = portOf(other);
  const { status, stdout, stderr } = runCommand('--port', String(port), '--dir', site);
  other.close();
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain(`Port ${port} is already in use`);
});

test.each(['0', '65536', '-1', '80.5', '1e3', 'abc', ''])('the port "%s" is refused', (port) => {
  const { status, stderr } = runCommand(`--port=${port}`, '--dir', site);
  expect(status).toBe(1);
  expect(stderr).toBe(`--port takes a whole number from 1 to 65535, not "${port}".\n`);
});

test.each(['--prot', '--port', '8080'])('the argument %s is refused with the usage', (argument) => {
  const { status, stderr } = runCommand(argument);
  expect(status).toBe(1);
  expect(stderr).toContain('Usage: grammar-learning-kids');
});

test('a folder with no app is an error that says how to build one', () => {
  const { status, stderr } = runCommand('--dir', parent);
  expect(status).toBe(1);
  expect(stderr).toContain('npm run build:web');
});

test('--help and --version print and end', () => {
  expect(runCommand('--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('--port') });
  expect(runCommand('--version')).toMatchObject({ status: 0, stdout: `${version}\n` });
});

test('installing the package brings only its server', () => {
  expect(Object.keys(dependencies)).toEqual(['sirv']);
});
