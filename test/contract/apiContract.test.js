import { defineAccountTests } from './accountContract';
import { BACKENDS, setUpBackend } from './backends';
import { defineFileTests } from './fileContract';
import { defineSyncTests } from './syncContract';
import { defineTeamTests } from './teamContract';

describe.each(BACKENDS)('%s', (name, startBackend) => {
  const backend = setUpBackend(startBackend);

  describe('accounts', () => defineAccountTests(backend));
  describe('sync', () => defineSyncTests(backend));
  describe('teams', () => defineTeamTests(backend));
  describe('files', () => defineFileTests(backend));
});
