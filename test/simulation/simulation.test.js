import { runSimulation, startSimulationServer } from './runSimulation';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

let server;
beforeAll(async () => (server = await startSimulationServer()));
afterAll(() => server.stop());

test.each(SEEDS)('four phones end equal to the server and the model (seed %i)', async (seed) => {
  // runSimulation rejects on any difference.
  await expect(runSimulation(server, seed)).resolves.toBeDefined();
});
