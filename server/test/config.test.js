import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.example/pluckscore',
  STORAGE_DIRECTORY: '/srv/pluckscore',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'PluckScore <no-reply@pluckscore.example>',
};

test('no proxy is trusted by default', () => {
  assert.equal(loadConfig(ENVIRONMENT).trustedProxyCount, 0);
});

test('one error names every missing variable', () => {
  assert.throws(() => loadConfig({}), /DATABASE_URL.*STORAGE_DIRECTORY.*SMTP_URL.*MAIL_FROM/);
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://database.example'],
  ['STORAGE_DIRECTORY', ' '],
  ['SMTP_URL', 'mail.example'],
  ['MAIL_FROM', 'PluckScore'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_MAX', '0'],
  ['LOG_LEVEL', 'verbose'],
]) {
  test(`${name}="${value}" is refused`, () => {
    assert.throws(() => loadConfig({ ...ENVIRONMENT, [name]: value }), new RegExp(`${name}: `));
  });
}

test('an error does not print the password of an invalid URL', () => {
  const environment = { ...ENVIRONMENT, SMTP_URL: 'http://user:secret@mail.example' };
  assert.throws(
    () => loadConfig(environment),
    (error) => !error.message.includes('secret'),
  );
});
