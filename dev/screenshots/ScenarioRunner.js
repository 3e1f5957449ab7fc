import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { collectConsoleProblems } from '../automation/consoleProblems';
import { Device } from '../automation/Device';
import { DEMO_PASSWORD, DEMO_USERS } from '../demo/demoUsers';
import { blockServerWrites, createScenarioUsers } from './accounts';
import { captureScreen } from './captureScreen';
import { applyVariant, VARIANTS } from './variants';

const TEMPLATE_DEVICE_ID = 'template';
const ERROR_SUFFIX = 'scenario-error';
const FIRST_SYNC_IDLE_MS = 1200;

async function signInAndSync(device, user) {
  await device.signIn(user);
  await device.waitUntilIdle(FIRST_SYNC_IDLE_MS);
}

/** Runs each scenario on a device of its own, in one browser `context`. */
export class ScenarioRunner {
  #templateReady;

  constructor({ context, target, outputDirectory, isFullHeight }) {
    Object.assign(this, { context, target, outputDirectory, isFullHeight });
  }

  /**
   * Runs the steps in the first of `variantNames`, and takes each screenshot in all of them.
   * Resolves to `{ paths, errors, layoutProblems }`. A failed scenario still gets a screenshot.
   */
  async run(scenario, variantNames) {
    const [launchVariantName] = variantNames;
    const deviceId = randomUUID();
    const page = await this.context.newPage();
    const result = { paths: [], errors: collectConsoleProblems(page), layoutProblems: [] };
    const getPath = (suffix, variantName = launchVariantName) =>
      join(
        this.outputDirectory,
        `${[scenario.id, suffix].filter(Boolean).join('-')}.${variantName}.png`,
      );

    try {
      const users = await createScenarioUsers(scenario.account, this.target);
      const device = await this.#openDevice(page, {
        scenario,
        deviceId,
        users,
        variantName: launchVariantName,
      });
      const isFullHeight = this.isFullHeight || scenario.isFullHeight;
      const capture = async (suffix) => {
        for (const variantName of variantNames) {
          const path = getPath(suffix, variantName);
          await applyVariant(device, variantName);
          const problems = await captureScreen(device, { path, isFullHeight });
          result.layoutProblems.push(...problems.map((problem) => `${variantName}: ${problem}`));
          result.paths.push(path);
        }
        await applyVariant(device, launchVariantName);
      };
      await scenario.run(device, { page, capture, users, mailbox: this.target.mailbox });
      await capture();
      await rm(getPath(ERROR_SUFFIX), { force: true });
    } catch (error) {
      result.errors.push(error.message);
      result.paths.push(getPath(ERROR_SUFFIX));
      await page.screenshot({ path: getPath(ERROR_SUFFIX) });
    }
    await this.#runStorageCommand(page, 'erase', deviceId);
    await page.close();
    return result;
  }

  async #openDevice(page, { scenario, deviceId, users, variantName }) {
    const { viewport, colorScheme, language, fontScale } = VARIANTS[variantName];
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    if (scenario.account === 'demo') {
      await (this.#templateReady ??= this.#createTemplate());
      await this.#runStorageCommand(page, 'copy', TEMPLATE_DEVICE_ID, deviceId);
      await page.addInitScript(blockServerWrites);
    }
    await scenario.prepare?.({ page, users });
    const { previewUrl } = this.target;
    const device = await Device.open(page, { previewUrl, deviceId, language, fontScale });
    if (users.vet) await signInAndSync(device, users[scenario.role ?? 'vet']);
    await device.waitUntilIdle();
    return device;
  }

  /** Signs in and syncs once. Scenarios start from a copy of this device's storage. */
  async #createTemplate() {
    const page = await this.context.newPage();
    const errors = collectConsoleProblems(page);
    try {
      const { previewUrl } = this.target;
      const device = await Device.open(page, { previewUrl, deviceId: TEMPLATE_DEVICE_ID });
      await signInAndSync(device, { ...DEMO_USERS.vet, password: DEMO_PASSWORD });
      // A launch replaces the journal with a snapshot, which the copies load faster.
      await device.restart();
      await device.waitUntilIdle();
    } catch (error) {
      throw new Error(['The demo sign-in failed.', ...errors, error.message].join('\n'));
    } finally {
      await page.close();
    }
  }

  async #runStorageCommand(page, name, ...deviceIds) {
    await page.goto(`${this.target.previewUrl}/storage.html`);
    await page.evaluate((command) => window.deviceStorage[command.name](...command.deviceIds), {
      name,
      deviceIds,
    });
  }
}
