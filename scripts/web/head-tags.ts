import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import config from '@/app.config';

const MARKER = "<!-- The web build puts the release's own tags here. -->";

/** The browser itself refuses any request to another origin. The development server could not work under this. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web and expo-font write their styles at run time.
  "style-src 'self' 'unsafe-inline'",
  // The shared picture is drawn in the page and read back.
  "img-src 'self' data: blob:",
  "font-src 'self' blob:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** SQLite's worker, its WebAssembly and the fonts. The app asks for them only once its own code has loaded and run. */
const NEEDED_AT_START = /(worker-\w+\.js|\.wasm|\.ttf)$/;

function filesNeededAtStart(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => NEEDED_AT_START.test(file))
    .map((file) => file.replaceAll(path.sep, '/'));
}

/** Adds what only a release has to the exported page. */
export function addHeadTags(folder: string): void {
  const base = config.experiments?.baseUrl ?? '';
  const tags = [
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`,
    `<link rel="manifest" href="${base}/manifest.json" />`,
    `<link rel="apple-touch-icon" href="${base}/icon-192.png" />`,
    `<script src="${base}/offline.js" defer></script>`,
    // Prefetch fills the HTTP cache, which a worker shares. It cannot use what the page preloads.
    ...filesNeededAtStart(folder).map((file) => `<link rel="prefetch" href="${base}/${file}" />`),
  ];
  const file = path.join(folder, 'index.html');
  const html = readFileSync(file, 'utf8');
  if (!html.includes(MARKER)) throw new Error(`public/index.html must hold the line ${MARKER}`);
  // A shared image is drawn from a copy of the page, which would fetch each link again, offline too.
  const page = html.replace(MARKER, tags.join('\n    ')).replaceAll('<link ', '<link data-html2canvas-ignore ');
  writeFileSync(file, page);
}
