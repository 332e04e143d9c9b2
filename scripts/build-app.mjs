import { createHash } from 'node:crypto';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { addOrderPage } from './bundle-order-page.mjs';
import { EXPO_ENV, runTool } from './tools.mjs';
import { trimIcons } from './trim-icons.mjs';

const SCRIPTS = '_expo/static/js/web/';

// app/.env names the phones' server. The web app calls the one that it came from.
const expoExport = (folder, args, env) =>
  runTool('expo', ['export', '--output-dir', folder, ...args], {
    cwd: 'app',
    env: { NODE_ENV: 'production', ...EXPO_ENV, EXPO_NO_DOTENV: '1', ...env },
  });

async function precompress(file) {
  const content = await readFile(file);
  // The best quality saves a tenth, and is too slow for the whole app.
  const quality = basename(file).startsWith('order-page-') ? 11 : 9;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/**
 * Moves the scripts to a folder that is named after their content. Expo's own file names leave out which other scripts a script loads,
 * so a browser that keeps a script for good could be left asking for some that are gone.
 */
async function versionScripts(folder) {
  const scripts = (await readdir(join(folder, SCRIPTS))).sort().map(name => join(folder, SCRIPTS, name));
  const hash = createHash('sha256');
  for (const script of scripts) hash.update(await readFile(script));
  const to = `_expo/static/js/${hash.digest('hex').slice(0, 12)}/`;
  const pages = ['index.html', 'order.html'].map(name => join(folder, name));
  for (const file of [...pages, ...scripts]) await writeFile(file, (await readFile(file, 'utf8')).replaceAll(SCRIPTS, to));
  await rename(join(folder, SCRIPTS), join(folder, to));
}

/** Lets the web app start offline. */
const writeServiceWorker = folder =>
  generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Safari plays only what is served in ranges, so sounds are left to the browser's own cache. This also replaces the default,
    // node_modules, after which Metro names some of its assets' folders. Offline, the app shows an order link itself.
    globIgnores: ['**/*.wav', 'order.html', '**/order-page-*'],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    // Pages come from app/public/worker.js, which asks the server first.
    importScripts: ['worker.js'],
    directoryIndex: null,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });

export async function exportWeb(folder) {
  const iconFolder = await trimIcons();
  await expoExport(folder, ['--platform', 'web'], { TRIMMED_ICONS: iconFolder });
  await addOrderPage(folder, SCRIPTS, iconFolder);
  await rm(join(folder, 'metadata.json'), { force: true });
  await versionScripts(folder);
  await writeServiceWorker(folder);
  const names = await readdir(folder, { recursive: true });
  await Promise.all(names.filter(name => /\.(js|css|html|svg|ttf|wav|ico)$/.test(name)).map(name => precompress(join(folder, name))));
}

/** Proves that every import resolves on the phones. Hermes' compiler does not run on every processor, so a test of its own calls it. */
export const exportPhones = folder =>
  expoExport(folder, ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify'], {
    EXPO_PUBLIC_API_URL: 'https://orders.example.com',
  });
