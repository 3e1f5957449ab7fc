import { press } from '../support/interactions';
import { renderScoring, scoreLobe } from '../support/renderScoring';

describe('Acceptance check 8: with camera permission denied', () => {
  test('the photo button shows a banner that opens the system settings', async () => {
    const app = await renderScoring({ cameraPermission: 'denied' });
    await press('Photo');
    await press('Open settings');
    expect(app.platform.records.settingsOpenCount).toBe(1);
  });

  test('scoring still saves', async () => {
    const app = await renderScoring({ cameraPermission: 'denied' });
    await press('Photo');
    await scoreLobe('Accessory lobe', 2);
    expect(await app.listStoredPigs()).toMatchObject([{ scores: { lung: { total: 2 } } }]);
  });
});
