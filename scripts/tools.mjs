import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { inProject } from './paths.mjs';

/** app/.env is for phone builds. Its server address must not end up in the web build. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** Starts a package's command as a child process. */
export function startTool(packageName, args, { command, cwd = '.', env, nodeArgs = [], stdio = ['ignore', 'pipe', 'pipe'] } = {}) {
  const folder = `node_modules/${packageName}`;
  const { bin } = JSON.parse(readFileSync(inProject(folder, 'package.json'), 'utf8'));
  const script = inProject(folder, typeof bin === 'string' ? bin : bin[command ?? packageName]);
  return spawn(process.execPath, [...nodeArgs, script, ...args], { cwd: inProject(cwd), env: { ...process.env, ...env }, stdio });
}

/** Runs a package's command, and resolves to what it printed. When it fails, that is the error's message. */
export async function runTool(packageName, args, options = {}) {
  const child = startTool(packageName, args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', text => (output += text));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}${options.command ?? packageName} ended with ${signal ?? `exit code ${code}`}`);
  return output;
}
