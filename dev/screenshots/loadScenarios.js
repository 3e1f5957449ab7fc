import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';

const SCENARIO_DIRECTORY = join(__dirname, 'scenarios');

async function loadArea(area) {
  const { scenarios } = await import(join(SCENARIO_DIRECTORY, `${area}.js`));
  return Object.entries(scenarios).map(([name, scenario]) => ({
    id: `${area}/${name}`,
    account: 'demo',
    ...(typeof scenario === 'function' ? { run: scenario } : scenario),
  }));
}

/** Returns the scenarios whose id, `area/name`, starts with one of `prefixes`; with none, all. */
export async function loadScenarios(prefixes) {
  const isSelected = (id) =>
    prefixes.length === 0 || prefixes.some((prefix) => id.startsWith(prefix));
  const areas = (await readdir(SCENARIO_DIRECTORY))
    .map((fileName) => basename(fileName, '.js'))
    .filter((area) => isSelected(area) || prefixes.some((prefix) => prefix.startsWith(`${area}/`)));
  const scenarios = (await Promise.all(areas.map(loadArea))).flat();
  return scenarios.filter((scenario) => isSelected(scenario.id));
}
