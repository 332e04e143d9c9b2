import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { build } from './build.mjs';
import { inProject } from './paths.mjs';
import { runTool } from './tools.mjs';

const reportOf = name => inProject(`.cache/reports/${name}.json`);

const CORES = availableParallelism();

let shipped;
const built = () => (shipped ??= build());

async function runJest() {
  await built();
  const workers = Math.min(4, Math.max(2, CORES - 1));
  return runTool('jest', ['--ci', `--maxWorkers=${workers}`, '--json', `--outputFile=${reportOf('jest')}`]);
}

async function runPlaywright() {
  await built();
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('browser') };
  await runTool('@playwright/test', ['test', '--reporter=list,json'], { command: 'playwright', env, stdio: 'inherit' });
}

async function checkTypes() {
  for (const project of ['domain', 'server', 'server/src/demo/page', 'app'])
    await runTool('typescript', ['--project', project], { command: 'tsc' });
}

/** Steps start in this order. `count` reads a test runner's report. */
const STEPS = {
  build: { run: built },
  lint: { run: () => runTool('eslint', ['--max-warnings=0', '.']) },
  format: { run: () => runTool('prettier', ['--check', '--log-level=warn', '.']) },
  types: { run: checkTypes },
  browser: { run: runPlaywright, count: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }) },
  jest: { run: runJest, count: report => ({ passed: report.numPassedTests, failed: report.numFailedTests }) },
  phones: { run: () => build(['phones']) },
};

async function runStep(name) {
  const { run, count } = STEPS[name];
  const start = performance.now();
  console.log(`… ${name}`);
  const { isOk, output } = await run().then(
    output => ({ isOk: true, output }),
    error => ({ isOk: false, output: error.message })
  );
  if (output) console.log(output.trimEnd());
  console.log(`${isOk ? '✓' : '✗'} ${name} (${Math.round((performance.now() - start) / 1000)} s)`);

  const hasReport = count && existsSync(reportOf(name));
  const { passed, failed } = hasReport ? count(JSON.parse(readFileSync(reportOf(name), 'utf8'))) : { passed: 0, failed: 0 };
  return { name, passed, failed: Math.max(failed, isOk ? 0 : 1) };
}

/** Runs the named steps, or all of them, two at a time. */
export async function test(names) {
  const unknown = names.find(name => !Object.hasOwn(STEPS, name));
  if (unknown) throw new Error(`There is no step "${unknown}". Choose from ${Object.keys(STEPS).join(', ')}.`);
  rmSync(inProject('.cache/reports'), { recursive: true, force: true });
  mkdirSync(inProject('.cache/reports'), { recursive: true });

  const waiting = (names.length > 0 ? names : Object.keys(STEPS)).values();
  const results = [];
  const lane = async () => {
    for (const name of waiting) results.push(await runStep(name));
  };
  await Promise.all([lane(), lane()]);

  const total = key => results.reduce((sum, result) => sum + result[key], 0);
  const failedSteps = results.filter(result => result.failed > 0).map(result => result.name);
  if (failedSteps.length > 0) console.log(`To repeat what failed: npm test -- ${failedSteps.join(' ')}`);
  console.log(`${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = failedSteps.length > 0 ? 1 : 0;
}
