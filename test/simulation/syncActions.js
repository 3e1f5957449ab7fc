import { runUserAction } from './userActions';

// A fault gets `sendRequest`, which delivers the request to a server process and returns its response.
const FAULTS = {
  none: ({ sendRequest }) => sendRequest(),

  loseRequest: () => Promise.reject(new TypeError('Simulated loss of a request')),

  async loseResponse({ sendRequest }) {
    await sendRequest();
    throw new TypeError('Simulated loss of a response');
  },

  async duplicateRequest({ sendRequest }) {
    const [response] = await Promise.all([sendRequest(), sendRequest()]);
    return response;
  },

  async editInFlight({ world, device, sendRequest }) {
    const response = await sendRequest();
    for (let count = 0; count < 3; count += 1) await runUserAction(world, device);
    return response;
  },

  async killApp({ world, device, sendRequest }) {
    const response = await sendRequest();
    world.launchesByDevice.set(device, restartDevice(world, device));
    return response;
  },
};

const FAULT_WEIGHTS = {
  none: 10,
  loseRequest: 1,
  loseResponse: 2,
  duplicateRequest: 1,
  editInFlight: 5,
  killApp: 1,
};

export async function restartDevice(world, device) {
  const deviceIndex = world.devices.indexOf(device);
  world.log.push(`device ${deviceIndex}: restart`);
  world.devices[deviceIndex] = await device.restart();
}

/** Returns the `fetch` of one phone. Requests alternate between the server processes. */
export function createFaultyFetch(world, deviceIndex) {
  let requestCount = 0;
  return async function fetchWithFaults(request) {
    const { method, headers } = request;
    const { pathname, search } = new URL(request.url);
    const body = method === 'GET' ? undefined : await request.arrayBuffer();
    async function sendRequest() {
      const { urls } = world.server;
      requestCount += 1;
      const url = `${urls[(deviceIndex + requestCount) % urls.length]}${pathname}${search}`;
      const response = await fetch(url, { method, headers, body });
      return new Response(await response.text(), { status: response.status });
    }

    if (!world.hasFaults) return sendRequest();
    const fault = world.random.pickWeighted(FAULT_WEIGHTS);
    world.log.push(`device ${deviceIndex}: ${method} ${pathname}, fault ${fault}`);
    return FAULTS[fault]({ world, device: world.devices[deviceIndex], sendRequest });
  };
}

/** Resolves when the sync ends or fails on the network, or when the killed app runs again. */
export async function syncWithFaults(world, device) {
  try {
    await device.sync();
  } catch (error) {
    if (world.launchesByDevice.has(device)) return world.launchesByDevice.get(device);
    // The API client reports every rejection of fetch as offline, a defect in a fault included.
    if (!error.cause?.message.startsWith('Simulated loss')) throw error;
  }
}
