import { Scheduler } from './Scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const createFailingTask = () => jest.fn().mockRejectedValue(new Error('Unreachable'));

async function listRetryDelays(randomValue, retryCount) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const scheduler = new Scheduler(createFailingTask());
  await scheduler.runNow();
  const delays = [];
  while (delays.length < retryCount) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push((Date.now() - startTime) / 1000);
  }
  return delays;
}

test('calls during a run share one later run', async () => {
  let finishFirstRun;
  const task = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
  const scheduler = new Scheduler(task);
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(0);

  const laterRuns = [scheduler.runNow(), scheduler.runNow()];
  await jest.advanceTimersByTimeAsync(0);
  expect(task).toHaveBeenCalledTimes(1);
  finishFirstRun();
  await Promise.all(laterRuns);
  expect(task).toHaveBeenCalledTimes(2);
});

test('repeated runAfter calls do not postpone the run', async () => {
  const task = jest.fn();
  const scheduler = new Scheduler(task);
  for (let index = 0; index < 10; index += 1) {
    scheduler.runAfter(1000);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(task).toHaveBeenCalledTimes(1);
});

test('the backoff doubles up to five minutes', async () => {
  expect(await listRetryDelays(1, 9)).toEqual([4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('jitter shortens a backoff by at most half', async () => {
  expect(await listRetryDelays(0, 3)).toEqual([2, 4, 8]);
});

test('runAfter does not end a backoff', async () => {
  const task = createFailingTask();
  const scheduler = new Scheduler(task);
  await scheduler.runNow();
  scheduler.runAfter(0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a success cancels the retry', async () => {
  const scheduler = new Scheduler(jest.fn().mockRejectedValueOnce(new Error('Unreachable')));
  await scheduler.runNow();
  await scheduler.runNow();
  expect(jest.getTimerCount()).toBe(0);
});

test('nothing runs after stop', async () => {
  const task = createFailingTask();
  const scheduler = new Scheduler(task);
  await scheduler.runNow();
  await scheduler.stop();
  await scheduler.runNow();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(1);
});
