import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { ERRORS } from '../src/errors.js';
import { openApiDocument } from '../src/openapi.js';
import { assertError } from './support/apiClient.js';
import { createFarmWithPig } from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const { owner, farm } = await createFarmWithPig(server);

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([template, pathItem]) =>
  Object.entries(pathItem)
    .filter(([, operation]) => operation.operationId)
    .map(([method, operation]) => ({ method, template, ...operation })),
);

const DEEP_ARRAY = '['.repeat(7000) + ']'.repeat(7000);
const MALFORMED_BODIES = ['{', 'null', '7', '"text"', '[]', DEEP_ARRAY, '\0'];
const WRONGLY_TYPED_VALUES = [null, -1, [], { length: 1 }];

function listFieldNames({ requestBody }) {
  const reference = requestBody.content['application/json']?.schema.$ref;
  return Object.keys(
    openApiDocument.components.schemas[reference?.split('/').at(-1)]?.properties ?? {},
  );
}

function assertClientError(response, input) {
  assert.ok(response.status >= 400 && response.status < 500, `${response.status} for ${input}`);
}

for (const operation of OPERATIONS.filter(({ requestBody }) => requestBody)) {
  const url = operation.template.replace(/{\w+}/g, farm.id);
  const sendBody = (body) => owner[operation.method](url, body).type('json');

  test(`${operation.operationId} refuses a body that is not a JSON object`, async () => {
    for (const body of MALFORMED_BODIES) assertClientError(await sendBody(body), body.slice(0, 9));
  });

  test(`${operation.operationId} refuses fields of the wrong type`, async () => {
    for (const value of WRONGLY_TYPED_VALUES) {
      const body = Object.fromEntries(listFieldNames(operation).map((field) => [field, value]));
      assertClientError(await sendBody(body), JSON.stringify(body));
    }
  });

  test(`${operation.operationId} refuses a missing body`, async () => {
    assertClientError(await owner[operation.method](url), 'no body');
    assertClientError(await sendBody(), 'no body, with Content-Type');
  });
}

for (const { operationId, method, template } of OPERATIONS) {
  if (!template.includes('{')) continue;
  test(`${operationId} refuses a malformed path parameter`, async () => {
    for (const value of ['1', '%00', '%E0%A4%A', '..%2F..', farm.id.toUpperCase()]) {
      assertClientError(await owner[method](template.replace(/{\w+}/g, value)), value);
    }
  });
}

for (const query of [
  '',
  'table=users',
  'table=Farm,Session',
  'table=Farm&table=Farm',
  'table[a]=Farm',
  'table=%E0%A4%A',
  'table=Session&farmId=1',
  ...['-1', '1.5', '1e99', 'NaN', 'Infinity', '-1e999', '0&since=1'].map(
    (since) => `table=Session&farmId=${farm.id}&since=${since}`,
  ),
]) {
  test(`a pull refuses the query "${query.replace(farm.id, 'ID')}"`, async () => {
    assertClientError(await owner.get(`/sync/pull?${query}`), query);
  });
}

test('the catalogue refuses an infinite version', async () => {
  assertError(await owner.get('/ref-images?sinceVersion=Infinity'), 422, 'validation_failed');
});

test('a push to a table that only the server writes is refused', async () => {
  const response = await owner.post('/sync/push', { farmId: farm.id, tables: { FarmMember: [] } });
  assertError(response, 422, 'validation_failed');
});

test('a body that is not gzip despite its header is malformed', async () => {
  const response = await owner.post('/sync/push', {}).set('Content-Encoding', 'gzip');
  assertError(response, 400, 'malformed_request');
});

test('an unknown Content-Encoding is unsupported', async () => {
  const response = await owner.post('/sync/push', {}).set('Content-Encoding', 'zip');
  assertError(response, 415, 'unsupported_media_type');
});

test('a form body is unsupported', async () => {
  assertError(await owner.post('/auth/login', 'a=b').type('form'), 415, 'unsupported_media_type');
});

test('a malformed Content-Type is refused', async () => {
  for (const contentType of [';', 'application/json; charset=', 'application/json;;=', '*/*']) {
    const response = await owner.post('/auth/login', '{}').set('Content-Type', contentType);
    assertClientError(response, contentType);
  }
});

test('a large body on an account route is refused', async () => {
  const response = await owner.patch('/account', { name: 'x'.repeat(20_000) });
  assertError(response, 413, 'payload_too_large');
});

test('an unknown path is not found', async () => {
  assertError(await owner.get('/unknown'), 404, 'not_found');
});

test('an unknown method is not allowed', async () => {
  assertError(await owner.put('/health'), 405, 'method_not_allowed');
});

test('no spelling of a path or method reaches a route without a token', async () => {
  for (const url of ['/ACCOUNT/deletion-preview', '/account/deletion-preview/', '//account']) {
    assertClientError(await server.anonymous.get(url), url);
  }
  assertClientError(await supertest(server.url).head('/sync/pull?table=Farm'), 'HEAD');
});

test('the error codes of the server and of openapi.yaml are the same', () => {
  const documentedCodes = openApiDocument.components.schemas.ErrorCode.enum;
  assert.deepEqual(Object.keys(ERRORS).toSorted(), documentedCodes.toSorted());
});
