// The entry of every npm script. It installs what is missing, and only then loads code that has dependencies.
import { pathToFileURL } from 'node:url';
import { installIfNeeded } from './install.mjs';
import { inProject } from './paths.mjs';

const [command, ...options] = process.argv.slice(2);

const build = async names => (await import('./build.mjs')).build(names);

/** npm passes SIGTERM to the shell that runs the script, and some shells die without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
  // A signal that does arrive must not be followed by a second, which would cut the graceful stop short.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      clearInterval(watch);
      if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
    });
  }
}

/** In this process, so that signals reach the server. It reads the same arguments. */
async function startServer() {
  stopWithParent();
  await build();
  await import(pathToFileURL(inProject('dist/server/cli.js')));
}

async function startDev() {
  stopWithParent();
  await (await import('./dev.mjs')).dev();
}

async function runOnBuild(script) {
  await build();
  const { runTool } = await import('./tools.mjs');
  await runTool('tsx', [script, ...options], { stdio: 'inherit' });
}

const COMMANDS = {
  serve: startServer,
  demo: startServer,
  dev: startDev,
  build: () => build(options),
  test: async () => (await import('./test.mjs')).test(options),
  watch: async () => (await import('./test.mjs')).watchTests(options),
  hooks: async () => console.log((await import('husky')).default() || 'Git hooks are on.'),
  bench: () => runOnBuild('bench/run.ts'),
  picture: () => runOnBuild('e2e/picture.ts'),
};

try {
  installIfNeeded();
  await COMMANDS[command]();
} catch (error) {
  console.error(error.message);
  if (command === 'test') console.log('0 passed, 1 failed');
  process.exitCode = 1;
}
