import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

export const openApiDocument = YAML.parse(
  readFileSync(new URL('../openapi.yaml', import.meta.url), 'utf8'),
);

const ajv = addFormats(new Ajv({ strict: false, strictNumbers: true }));
ajv.addSchema({ components: openApiDocument.components }, 'openapi');

/** Returns Ajv's validation function for `components.schemas[schemaName]`. */
export function getSchemaValidator(schemaName) {
  return ajv.getSchema(`openapi#/components/schemas/${schemaName}`);
}
