import { findLayoutProblems } from './findLayoutProblems';

const MAXIMUM_HEIGHT = 5000;

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** Repeats, because a taller screen has larger safe-area insets and a list renders more rows. */
async function extendViewport(device) {
  const { width, height } = device.frame.viewportSize();
  const hiddenHeight = await device.frame.evaluate(measureHiddenHeight);
  if (hiddenHeight === 0 || height === MAXIMUM_HEIGHT) return;
  await device.frame.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAXIMUM_HEIGHT),
  });
  await device.waitUntilIdle();
  await extendViewport(device);
}

/** Saves a PNG and returns its layout problems. `isFullHeight` extends the screen to fit its content. */
export async function captureScreen(device, { path, isFullHeight }) {
  const page = device.frame;
  const viewport = page.viewportSize();
  await page.mouse.move(0, 0);
  await device.waitUntilIdle();
  if (isFullHeight) await extendViewport(device);
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map((image) => image.decode())),
  );
  await page.screenshot({ path });
  const layoutProblems = await page.evaluate(findLayoutProblems);
  await page.setViewportSize(viewport);
  return layoutProblems;
}
