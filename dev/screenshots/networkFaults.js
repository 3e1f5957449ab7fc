export const FARM_LIST_URL = /\/sync\/pull\?table=Farm$/;
export const PHOTO_URL = '**/api/photos/*';
export const UPLOAD_ATTEMPT_COUNT = 6;

/** Returns a Playwright route handler that answers with an API error. */
export function refuseWith(status, code) {
  return (route) => route.fulfill({ status, json: { code, message: code } });
}

/** Returns a Playwright route handler that answers with `changeBody(realBody)`. */
export function changeResponse(changeBody) {
  return async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: changeBody(json) });
  };
}

/** Makes the farm list report that the user is no longer a member of any farm. */
export function revokeFarmAccess(page) {
  const revokeAccess = (list) => ({
    ...list,
    farms: list.farms.map(({ id }) => ({ id, accessStatus: 'not_member' })),
  });
  return page.route(FARM_LIST_URL, changeResponse(revokeAccess));
}

export async function reconnectDevice(device) {
  await device.setAirplaneMode(true);
  await device.setAirplaneMode(false);
}

/** Each reconnection starts an upload attempt without waiting for the backoff. */
export async function exhaustUploadAttempts(device) {
  for (let attempt = 0; attempt < UPLOAD_ATTEMPT_COUNT; attempt += 1) {
    await reconnectDevice(device);
    await device.waitUntilIdle();
  }
}
