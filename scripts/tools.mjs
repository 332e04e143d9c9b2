import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { inProject } from './paths.mjs';

/** Runs a package's command, and resolves to what it printed. When it fails, that is the error's message. */
export async function runTool(packageName, args, { command, cwd = '.', env, stdio = ['ignore', 'pipe', 'pipe'] } = {}) {
  const folder = `node_modules/${packageName}`;
  const { bin } = JSON.parse(readFileSync(inProject(folder, 'package.json'), 'utf8'));
  const script = inProject(folder, typeof bin === 'string' ? bin : bin[command ?? packageName]);
  const child = spawn(process.execPath, [script, ...args], { cwd: inProject(cwd), env: { ...process.env, ...env }, stdio });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', text => (output += text));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}${command ?? packageName} ended with ${signal ?? `exit code ${code}`}`);
  return output;
}
