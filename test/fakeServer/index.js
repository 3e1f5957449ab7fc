export { createFakeServer } from './createFakeServer';
export { TEST_PASSWORD } from './createFixtures';
