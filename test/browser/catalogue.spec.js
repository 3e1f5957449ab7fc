import { expect, test } from './support/fixtures';

const SHIPPED_IMAGE_COUNT = 150;
const MAXIMUM_DOWNLOAD_SIZE = 12_000_000;

async function waitForCatalogue(phone) {
  await phone.tap('common.tabs.Catalogue');
  await phone.getText('Available offline').waitFor();
}

test('Acceptance check 9: downloaded liver images and captions display offline', async ({
  openDevice,
  createUser,
}) => {
  const phone = await openDevice({ user: await createUser() });
  await waitForCatalogue(phone);
  await phone.setAirplaneMode(true);
  await phone.restart();

  await phone.tap('common.tabs.Catalogue');
  await phone.tap('Liver');
  await phone.tap('7 spots');

  const image = phone.frame.getByRole('img', { name: 'Milk spots 1–10' });
  await expect(image).toHaveJSProperty('naturalWidth', 900);
  await expect(phone.getText('Each white, net-like scar with a blurred edge')).toBeVisible();
});

test('an interrupted download resumes after a restart and fetches each image once', async ({
  openDevice,
  createUser,
}) => {
  const phone = await openDevice();
  const servedUrls = [];
  let servedByteCount = 0;
  let fileLimit = 40;
  await phone.frame.route(
    (url) => url.pathname.includes('/ref-images/files/'),
    async (route) => {
      if (servedUrls.length >= fileLimit) return route.abort();
      servedUrls.push(route.request().url());
      const response = await route.fetch();
      const { length } = await response.body();
      servedByteCount += length;
      return route.fulfill({ response });
    },
  );
  await phone.signIn(await createUser());
  await phone.tap('common.tabs.Catalogue');
  await phone.getText('40 of 150 on this phone').waitFor();
  await phone.waitUntilIdle();

  fileLimit = Infinity;
  await phone.restart();
  await waitForCatalogue(phone);

  expect(servedUrls).toHaveLength(SHIPPED_IMAGE_COUNT);
  expect(servedByteCount).toBeLessThanOrEqual(MAXIMUM_DOWNLOAD_SIZE);
});

async function openFirstPicture(phone) {
  await waitForCatalogue(phone);
  await phone.tap('Normal');
  return phone.frame.getByTestId('zoomArea');
}

test('a double tap zooms a picture', async ({ openDevice, createUser }) => {
  const phone = await openDevice({ user: await createUser() });
  await (await openFirstPicture(phone)).dblclick();
  await expect(phone.getControl('Zoom out')).toBeVisible();
});

test('a swipe opens the next picture', async ({ openDevice, createUser }) => {
  const phone = await openDevice({ user: await createUser() });
  const zoomArea = await openFirstPicture(phone);
  await zoomArea.dragTo(zoomArea, {
    sourcePosition: { x: 300, y: 100 },
    targetPosition: { x: 50, y: 100 },
  });
  await expect(phone.getText('Lungs · 2 of 108')).toBeVisible();
});
