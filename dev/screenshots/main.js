import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from '../paths';
import { runCommand } from '../runCommand';
import { launchChromium } from '../services/chromium';
import { DevError } from '../services/DevError';
import { writeContactSheets } from './contactSheets';
import { loadScenarios } from './loadScenarios';
import { ScenarioRunner } from './ScenarioRunner';
import { describeRunningTarget, startTemporaryTarget } from './startTarget';
import { groupByLanguage, VARIANTS } from './variants';

const ACTION_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 90_000;

const OPTIONS = {
  variant: { type: 'string', default: Object.keys(VARIANTS).join() },
  url: { type: 'string' },
  jobs: { type: 'string', default: '1' },
  scale: { type: 'string', default: '2' },
  full: { type: 'boolean' },
  sheets: { type: 'boolean' },
};

async function listTasks(prefixes, variantNames) {
  const unknownName = variantNames.find((name) => !(name in VARIANTS));
  if (unknownName)
    throw new DevError(`Unknown variant ${unknownName}. Use ${OPTIONS.variant.default}.`);
  const scenarios = await loadScenarios(prefixes);
  if (scenarios.length === 0)
    throw new DevError(`No scenario starts with ${prefixes.join(' or ')}.`);
  return scenarios.flatMap((scenario) =>
    groupByLanguage(variantNames).map((names) => ({ scenario, variantNames: names })),
  );
}

/** Each runner needs a context of its own: tabs that share a window corrupt each other's captures. */
async function createRunner(browser, { deviceScaleFactor, ...options }) {
  const context = await browser.newContext({ deviceScaleFactor });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  return new ScenarioRunner({ context, ...options });
}

async function runTasks(runners, tasks) {
  const results = [];
  const queue = tasks.entries();
  async function runJob(runner) {
    for (const [index, { scenario, variantNames }] of queue) {
      results[index] = await runner.run(scenario, variantNames);
      const { errors, layoutProblems } = results[index];
      console.log(
        `${errors.length > 0 ? 'FAIL' : 'ok  '} ${scenario.id} (${variantNames.join(', ')})`,
      );
      new Set([...errors, ...layoutProblems]).forEach((problem) =>
        console.log(`       ${problem}`),
      );
    }
  }
  await Promise.all(runners.map(runJob));
  return results;
}

runCommand(async (addCleanup) => {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const tasks = await listTasks(positionals, options.variant.split(','));
  const target = options.url
    ? describeRunningTarget(new URL(options.url).origin)
    : await startTemporaryTarget(addCleanup);
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  const outputDirectory = join(PROJECT_DIRECTORY, 'screenshots');
  const runnerOptions = {
    target,
    outputDirectory,
    isFullHeight: options.full,
    deviceScaleFactor: Number(options.scale),
  };
  const runners = Array.from({ length: Math.max(1, Number(options.jobs) || 1) }, () =>
    createRunner(browser, runnerOptions),
  );
  const results = await runTasks(await Promise.all(runners), tasks);
  const paths = results.flatMap((result) => result.paths);
  console.log(`\nSaved ${paths.length} screenshots in ${outputDirectory}`);
  if (options.sheets) {
    const name = positionals[0]?.split('/')[0] ?? 'all';
    console.log((await writeContactSheets({ browser, paths, outputDirectory, name })).join('\n'));
  }
  if (results.some((result) => result.errors.length > 0)) process.exitCode = 1;
});
