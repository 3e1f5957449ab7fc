import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { collectConsoleProblems } from '../../../dev/automation/consoleProblems';
import { Device } from '../../../dev/automation/Device';
import { registerDemoUser } from '../../../dev/demo/demoClient';
import { createEmailPrefix } from '../../../dev/demo/demoUsers';
import { loadDemoData } from '../../../dev/demo/loadDemoData';
import { startBuiltPreview } from '../../../dev/preview/previewServer';
import { startRealServer } from '../../support/startRealServer';

// Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] */

const workerFixtures = {
  server: [
    async ({}, provide) => {
      const server = await startRealServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const outputDirectory = process.env.PREVIEW_BUILD_DIRECTORY;
      const preview = await startBuiltPreview({
        apiUrl: server.url,
        mailbox: server.mailbox,
        outputDirectory,
      });
      await provide(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],
};

export const test = baseTest.extend({
  ...workerFixtures,

  /** `createUser(profile)` registers a user with a unique address. */
  async createUser({ server }, provide) {
    await provide((profile) =>
      registerDemoUser(server.url, {
        name: 'Test Vet',
        email: `${createEmailPrefix()}vet@practice.example`,
        organisation: 'Test Practice',
        ...profile,
      }),
    );
  },

  /** This test's own copy of the demo data, as its users by role. */
  async demoUsers({ server }, provide) {
    await provide(
      await loadDemoData({
        apiUrl: server.url,
        mailbox: server.mailbox,
        emailPrefix: createEmailPrefix(),
      }),
    );
  },

  /** `openDevice({ user })` launches a new phone. A console warning or error fails the test. */
  async openDevice({ context, previewUrl }, provide) {
    const problemsByDevice = [];
    await provide(async ({ user, ...options } = {}) => {
      const page = await context.newPage();
      problemsByDevice.push(collectConsoleProblems(page));
      const device = await Device.open(page, { previewUrl, deviceId: randomUUID(), ...options });
      if (user) await device.signIn(user);
      return device;
    });
    expect(problemsByDevice.flat()).toEqual([]);
  },
});

export { expect };
