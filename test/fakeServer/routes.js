import { readFileSync } from 'node:fs';

import YAML from 'yaml';

const specification = YAML.parse(readFileSync('server/openapi.yaml', 'utf8'));

const ROUTES = Object.entries(specification.paths).flatMap(([template, pathItem]) =>
  Object.entries(pathItem)
    .filter(([, operation]) => operation.operationId)
    .map(([method, { operationId, security }]) => ({
      operationId,
      method: method.toUpperCase(),
      pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      isPublic: security?.length === 0,
    })),
);

/** The operations of server/openapi.yaml, and `listFarms` for a pull with `table=Farm`. */
export const OPERATION_NAMES = [...ROUTES.map((route) => route.operationId), 'listFarms'];

export function matchRoute(request) {
  const { pathname, searchParams } = new URL(request.url);
  const route = ROUTES.find(
    ({ method, pattern }) => method === request.method && pattern.test(pathname),
  );
  if (!route) throw new Error(`server/openapi.yaml has no route ${request.method} ${pathname}`);
  const query = Object.fromEntries(searchParams);
  return {
    operation: query.table === 'Farm' ? 'listFarms' : route.operationId,
    isPublic: route.isPublic,
    params: { ...route.pattern.exec(pathname).groups },
    query,
  };
}
