import { findLayoutProblems } from './findLayoutProblems';

const MAXIMUM_HEIGHT = 5000;

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** Saves a PNG and returns its layout problems. `isFullHeight` extends the screen to fit its content. */
export async function captureScreen(device, { path, isFullHeight }) {
  const page = device.frame;
  const viewport = page.viewportSize();
  await page.mouse.move(0, 0);
  await device.waitUntilIdle();
  if (isFullHeight) {
    const height = Math.min(
      viewport.height + (await page.evaluate(measureHiddenHeight)),
      MAXIMUM_HEIGHT,
    );
    await page.setViewportSize({ ...viewport, height });
    await device.waitUntilIdle();
  }
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map((image) => image.decode())),
  );
  await page.screenshot({ path });
  const layoutProblems = await page.evaluate(findLayoutProblems);
  await page.setViewportSize(viewport);
  return layoutProblems;
}
