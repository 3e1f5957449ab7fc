import { readFileSync } from 'node:fs';

import YAML from 'yaml';

import errorTexts from '../../src/i18n/locales/en/errors.json';
import { ROUTES_BY_OPERATION } from '../fakeServer/routes';

const specification = YAML.parse(readFileSync('server/openapi.yaml', 'utf8'));

test('the fake server has the routes of the OpenAPI file', () => {
  const expectedRoutes = Object.entries(specification.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem)
      .filter(([, operation]) => operation.operationId)
      .map(([method, operation]) => [operation.operationId, `${method.toUpperCase()} ${path}`]),
  );

  expect(ROUTES_BY_OPERATION).toEqual(Object.fromEntries(expectedRoutes));
});

test('the app has a text for each error code of the OpenAPI file', () => {
  const expectedCodes = specification.components.schemas.ErrorCode.enum;

  expect(Object.keys(errorTexts.codes).sort()).toEqual([...expectedCodes].sort());
});
