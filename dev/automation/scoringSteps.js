import { ORGANS } from '../../src/domain/organs';
import { REPEATED_ADVANCE_MS } from '../../src/stores/scoring/PigCursor';

/** Starts a session from Home, on a farm that is created with it unless it exists. */
export async function startSession(
  device,
  { farmName = 'Oak Hill', batchId = 'B-2418', lungMethod } = {},
) {
  await device.tap('home.newSession');
  await device.getField('domain.batchId').waitFor();
  if (!(await device.getField('sessionSetup.farmName').isVisible())) {
    await device.select('domain.farm', 'sessionSetup.newFarm');
  }
  await device.fill('sessionSetup.farmName', farmName);
  await device.fill('domain.batchId', batchId);
  for (const organ of ORGANS) {
    await device.getControl(`domain.organ.${organ}`).check();
  }
  if (lungMethod) {
    await device.select('domain.lungMethodLabel', `domain.lungMethod.${lungMethod}`);
  }
  await device.tap('sessionSetup.startScoring');
  await device.getControl('scoring.finish').waitFor();
}

/** Taps the button for `value` on the scale whose name has the translation key `scaleKey`. */
export function tapScore(device, scaleKey, value) {
  return device.tap(`${device.translate(scaleKey)}: ${value}`);
}

/** Scores lobes in the detail view. `values` maps lobe codes to button values. */
export async function scoreLobes(device, values) {
  for (const [lobeCode, value] of Object.entries(values)) {
    await device.tap(`domain.lobe.${lobeCode}`);
    await tapScore(device, `domain.lobe.${lobeCode}`, value);
  }
}

/** Taps "All normal, next" or "Rest normal, next", like a vet, slower than a repeated tap. */
export async function advancePig(device) {
  const labels = ['scoring.allNormalNext', 'scoring.restNormalNext'].map((key) =>
    device.translate(key),
  );
  await device.frame.getByLabel(new RegExp(labels.join('|'))).click({ delay: REPEATED_ADVANCE_MS });
}

/** Photographs the open organ from the scoring screen. */
export async function takePhoto(device) {
  await device.tap('scoring.photo');
  await device.tap('photos.takePhoto');
  await device.tap('photos.usePhoto');
}
