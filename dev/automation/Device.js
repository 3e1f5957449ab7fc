import { createI18n } from '../../src/i18n/createI18n';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'link'];
const TOP_LAYER = '[aria-modal="true"], body:not(:has([aria-modal="true"]))';
const DEFAULT_IDLE_DURATION_MS = 300;

/**
 * Drives one preview device with Playwright. `frame` is a Page that shows device.html, or a
 * device's Frame in the preview page. A `name` or `label` is text, a RegExp or a translation key.
 */
export class Device {
  constructor(frame, language = 'en') {
    this.frame = frame;
    this.i18n = createI18n(language);
  }

  static async open(page, { previewUrl, deviceId = 'phone-1', language = 'en', fontScale = 1 }) {
    const query = new URLSearchParams({ device: deviceId, locale: language, fontScale });
    await page.goto(`${previewUrl}/device.html?${query}`);
    const device = new this(page, language);
    await device.waitUntilStarted();
    return device;
  }

  translate(name, values) {
    const isKey = typeof name === 'string' && this.i18n.exists(name, values);
    return isKey ? this.i18n.t(name, values) : name;
  }

  /** The controls whose accessible name matches. An open dialog hides those behind it. */
  getControl(name, { exact = false, values } = {}) {
    const options = { name: this.translate(name, values), exact };
    return CONTROL_ROLES.map((role) =>
      this.frame.locator(TOP_LAYER).getByRole(role, options),
    ).reduce((controls, locator) => controls.or(locator));
  }

  getText(text, values) {
    return this.frame.getByText(this.translate(text, values)).filter({ visible: true }).first();
  }

  getField(label) {
    const field = this.frame.getByLabel(this.translate(label), { exact: true });
    return field
      .and(this.frame.locator('input, textarea, select'))
      .filter({ visible: true })
      .last();
  }

  /** Taps the control named `name` or, if there is none, the first whose name contains it. */
  async tap(name, values) {
    const partialMatch = this.getControl(name, { values }).first();
    const exactMatch = this.getControl(name, { values, exact: true }).first();
    await partialMatch.waitFor();
    await ((await exactMatch.count()) > 0 ? exactMatch : partialMatch).click();
  }

  fill(label, text) {
    return this.getField(label).fill(text);
  }

  select(label, optionLabel) {
    return this.getField(label).selectOption({ label: this.translate(optionLabel) });
  }

  async signIn({ email, password }) {
    await this.fill('account.fields.email', email);
    await this.fill('account.fields.password', password);
    await this.tap('account.signIn.submit');
    await this.getControl('common.tabs.Farms').first().waitFor();
  }

  setAirplaneMode(isEnabled) {
    return this.runControl('setAirplaneMode', isEnabled);
  }

  setCameraPermission(status) {
    return this.runControl('setCameraPermission', status);
  }

  setFontScale(fontScale) {
    return this.runControl('setFontScale', fontScale);
  }

  openLink(url) {
    return this.runControl('openLink', url);
  }

  /** Resolves once no request or database call has run for `idleDurationMs`. */
  waitUntilIdle(idleDurationMs = DEFAULT_IDLE_DURATION_MS) {
    return this.runControl('waitUntilIdle', idleDurationMs);
  }

  /** For a state that lasts only while work runs: `waitUntilIdle` then waits its duration alone. */
  disableIdleWait() {
    return this.frame.evaluate(() => {
      window.device.waitUntilIdle = (durationMs) =>
        new Promise((resolve) => setTimeout(resolve, durationMs));
    });
  }

  /** Kills the app and launches it again. */
  async restart() {
    await this.frame.goto(this.frame.url());
    await this.waitUntilStarted();
  }

  async waitUntilStarted() {
    await this.frame.waitForFunction(() => window.device);
  }

  runControl(name, value) {
    return this.frame.evaluate((call) => window.device[call.name](call.value), { name, value });
  }
}
