import assert from 'node:assert/strict';
import supertest from 'supertest';
import { getSchemaValidator, openApiDocument } from '../../src/openapi.js';

function findOperation(method, url) {
  const [requestPath] = url.split('?');
  const template = Object.keys(openApiDocument.paths).find((candidate) =>
    new RegExp(`^${candidate.replace(/{\w+}/g, '[^/]+')}$`).test(requestPath),
  );
  return openApiDocument.paths[template]?.[method];
}

function assertMatchesSchema(schemaName, value) {
  const validate = getSchemaValidator(schemaName);
  assert.ok(validate(value), `Invalid ${schemaName}: ${JSON.stringify(validate.errors)}`);
}

function assertMatchesContract(method, url, response) {
  if (response.status >= 400) return assertMatchesSchema('Error', response.body);
  const documentedResponse = findOperation(method, url)?.responses[response.status];
  assert.ok(documentedResponse, `${method} ${url} does not document status ${response.status}`);
  if (!documentedResponse.content) return assert.equal(response.text, '');
  const content = documentedResponse.content[response.type];
  assert.ok(content, `${method} ${url} does not document Content-Type ${response.type}`);
  if (content.schema) assertMatchesSchema(content.schema.$ref.split('/').at(-1), response.body);
}

/**
 * Each method returns a supertest request whose response is checked against openapi.yaml.
 * The request is sent only when it is awaited or passed to `Promise.resolve`.
 */
export function createApiClient(baseUrl, { token, user } = {}) {
  function sendRequest(method, url, body) {
    const request = supertest(baseUrl)[method](url);
    if (token) request.auth(token, { type: 'bearer' });
    if (Buffer.isBuffer(body)) request.type('image/jpeg').serialize((bytes) => bytes);
    return request.send(body).expect((response) => assertMatchesContract(method, url, response));
  }
  const methods = ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
    method,
    (url, body) => sendRequest(method, url, body),
  ]);
  return { ...Object.fromEntries(methods), token, user, id: user?.id, email: user?.email };
}

export function assertError(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}
