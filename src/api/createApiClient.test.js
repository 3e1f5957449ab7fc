import { createFakeServer } from '../../test/fakeServer';
import { OPERATION_NAMES } from '../../test/fakeServer/routes';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { createApiClient } from './createApiClient';
import { REQUEST_TIMEOUT_MS } from './runWithTimeout';

const FARM_ID = '11111111-1111-4111-8111-111111111111';
const IMAGE_URL = '/ref-images/files/liver-1.webp';
const IMAGE_PATH = '/documents/liver.webp';

function setUp(platformOptions) {
  const server = createFakeServer();
  const { token } = server.addUser();
  server.publishReferenceImages({ images: [{ id: 'liver', byteCount: 12 }] });
  const platform = createTestPlatform({ fetch: server.fetch, ...platformOptions });
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    platform,
    getToken: () => token,
    getLanguage: () => 'de',
    onUnauthorized,
  });
  return { server, platform, api, token, onUnauthorized };
}

afterEach(() => jest.useRealTimers());

describe('requests', () => {
  test('the client has one method for each operation of the API', () => {
    expect(Object.keys(setUp().api).sort()).toEqual([...OPERATION_NAMES].sort());
  });

  test('a request carries the token, device id, app version and language', async () => {
    const { server, api, token } = setUp({ deviceId: 'device-1' });

    await api.listFarms();

    expect(server.requests[0].headers).toMatchObject({
      authorization: `Bearer ${token}`,
      'x-device-id': 'device-1',
      'x-app-version': '1.0.0',
      'accept-language': 'de',
    });
  });

  test('a pull names its tables in one comma-separated parameter', async () => {
    const { server, api } = setUp();

    await api
      .pullChanges({ farmId: FARM_ID, since: 0, tables: ['Session', 'Photo'] })
      .catch(String);

    expect(server.requests[0].query).toEqual({
      farmId: FARM_ID,
      since: '0',
      table: 'Session,Photo',
    });
  });

  test('a push is gzipped UTF-8', async () => {
    const { server, api } = setUp();
    const body = { farmId: FARM_ID, tables: { Farm: [{ name: 'Søren 🐖' }] } };

    await api.pushChanges(body).catch(String);

    expect(server.requests[0]).toMatchObject({ headers: { 'content-encoding': 'gzip' }, body });
  });
});

describe('failures', () => {
  test.each([
    [400, 'invalid'],
    [401, 'unauthorized'],
    [403, 'forbidden'],
    [404, 'notFound'],
    [409, 'conflict'],
    [413, 'invalid'],
    [422, 'invalid'],
    [429, 'rateLimited'],
    [500, 'server'],
    [503, 'server'],
  ])('a coded %i has the kind %s', async (status, kind) => {
    const { server, api } = setUp();
    server.refuse('listFarms', { status, code: 'some_code', message: 'Some message' });

    await expect(api.listFarms()).rejects.toMatchObject({
      kind,
      status,
      code: 'some_code',
      message: 'Some message',
    });
  });

  test('a lost connection is offline', async () => {
    const { server, api } = setUp();
    server.dropResponse('listFarms');

    await expect(api.listFarms()).rejects.toMatchObject({ kind: 'offline' });
  });

  test.each([200, 302, 401, 403, 404, 511])(
    'a captive portal with %i is offline',
    async (status) => {
      const { server, api } = setUp();
      server.startCaptivePortal({ status });

      await expect(api.deleteFarm(FARM_ID)).rejects.toMatchObject({ kind: 'offline' });
    },
  );

  test('an empty 200 response is offline', async () => {
    const { api } = setUp({ fetch: async () => new Response('') });

    await expect(api.listFarms()).rejects.toMatchObject({ kind: 'offline' });
  });

  test('the HTML 502 page of a reverse proxy is a server failure', async () => {
    const { api } = setUp({ fetch: async () => new Response('Bad Gateway', { status: 502 }) });

    await expect(api.listFarms()).rejects.toMatchObject({ kind: 'server' });
  });

  test('a 401 reports the token that was rejected', async () => {
    const { server, api, token, onUnauthorized } = setUp();
    server.rotateEpoch();

    await api.listFarms().catch(String);

    expect(onUnauthorized.mock.calls).toEqual([[token]]);
  });

  test.each([
    ['headers', () => new Promise(() => {})],
    ['body', async () => new Response(new ReadableStream())],
  ])('a request times out after 20 s without the response %s', async (part, fetch) => {
    jest.useFakeTimers();
    const handleFailure = jest.fn();
    setUp({ fetch }).api.listFarms().catch(handleFailure);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(handleFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  });

  test('an abort by the caller ends a request in flight', async () => {
    const { server, api } = setUp();
    const controller = new AbortController();
    const { arrival } = server.delayResponse('listFarms');
    const request = api.listFarms({ signal: controller.signal });
    await arrival;

    controller.abort();

    await expect(request).rejects.toMatchObject({ kind: 'aborted' });
  });
});

describe('file transfers', () => {
  test('a download leaves only the requested file', async () => {
    const { api, platform } = setUp();

    await api.downloadReferenceImage(IMAGE_URL, IMAGE_PATH);

    expect(platform.controls.fileSystem.listFiles()).toEqual([IMAGE_PATH]);
  });

  test('the page of a captive portal is not saved as an image', async () => {
    const { server, api, platform } = setUp();
    server.startCaptivePortal();

    await expect(api.downloadReferenceImage(IMAGE_URL, IMAGE_PATH)).rejects.toMatchObject({
      kind: 'offline',
    });
    expect(platform.controls.fileSystem.listFiles()).toEqual([]);
  });

  test('a captive portal does not acknowledge an upload', async () => {
    const { server, api, platform } = setUp();
    server.startCaptivePortal();

    await expect(
      api.uploadPhoto(FARM_ID, platform.controls.createTemporaryPhoto()),
    ).rejects.toMatchObject({ kind: 'offline' });
  });

  test('a 401 on a download reports the token', async () => {
    const { server, api, token, onUnauthorized } = setUp();
    server.rotateEpoch();

    await api.downloadPhoto(FARM_ID, IMAGE_PATH).catch(String);

    expect(onUnauthorized).toHaveBeenCalledWith(token);
  });
});
