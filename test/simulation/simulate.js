import { runSimulation, startSimulationServer } from './runSimulation';

const [seedCount = 100, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('Usage: npm run simulate -- [seedCount] [firstSeed], both positive integers');
  process.exit(2);
}

const server = await startSimulationServer();
const startTime = Date.now();
const totals = { failureCount: 0, pigCount: 0, eventCount: 0 };
let isInterrupted = false;
process.once('SIGINT', () => (isInterrupted = true));

let runCount = 0;
for (; runCount < seedCount && !isInterrupted; runCount += 1) {
  try {
    const { pigCount, eventCount } = await runSimulation(server, firstSeed + runCount);
    totals.pigCount += pigCount;
    totals.eventCount += eventCount;
  } catch (error) {
    totals.failureCount += 1;
    console.error(error.message);
  }
  if ((runCount + 1) % 50 === 0) console.log(`${runCount + 1} of ${seedCount} seeds`);
}
await server.stop();

const seconds = Math.round((Date.now() - startTime) / 1000);
console.log(
  `${runCount} seeds from ${firstSeed}, ${totals.failureCount} failed, in ${seconds} s. ` +
    `The passing seeds had ${totals.eventCount} events and ${totals.pigCount} surviving pigs.`,
);
process.exit(totals.failureCount > 0 || isInterrupted ? 1 : 0);
