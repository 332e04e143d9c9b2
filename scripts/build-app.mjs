import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { EXPO_ENV, runTool } from './tools.mjs';
import { trimIcons } from './trim-icons.mjs';

const expoExport = (folder, args, env) =>
  runTool('expo', ['export', '--output-dir', folder, ...args], {
    cwd: 'app',
    env: { NODE_ENV: 'production', ...EXPO_ENV, ...env },
  });

async function precompress(file) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Lets the web app start offline. */
const writeServiceWorker = folder =>
  generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Metro names its assets' folders after their source, node_modules included.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });

export async function exportWeb(folder) {
  await expoExport(folder, ['--platform', 'web'], { TRIMMED_ICONS: await trimIcons() });
  await rm(join(folder, 'metadata.json'), { force: true });
  await writeServiceWorker(folder);
  const names = await readdir(folder, { recursive: true });
  await Promise.all(names.filter(name => /\.(js|css|html|svg|ttf|wav|ico)$/.test(name)).map(name => precompress(join(folder, name))));
}

/** Proves that every import resolves on the phones. Hermes' compiler is left out, as it does not run on every processor. */
export const exportPhones = folder => expoExport(folder, ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify']);
