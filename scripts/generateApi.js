// Generates the app's API types and input limits from server/openapi.yaml.
// With --check it writes nothing, and fails if a generated file is out of date.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import openapiTypeScript, { astToString } from 'openapi-typescript';
import prettier from 'prettier';
import YAML from 'yaml';

const SPECIFICATION_PATH = 'server/openapi.yaml';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'pattern'];

async function generateTypes(specificationText) {
  const header = `// Generated from ${SPECIFICATION_PATH} by \`npm run generate:api\`. Do not edit.`;
  return `${header}\n\n${astToString(await openapiTypeScript(specificationText))}`;
}

function generateFieldLimits(specificationText) {
  const limitsBySchema = Object.entries(YAML.parse(specificationText).components.schemas)
    .map(([name, schema]) => [
      name,
      Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
    ])
    .filter(([, limits]) => limits.length > 0)
    .map(([name, limits]) => [name, Object.fromEntries(limits)]);
  return JSON.stringify(Object.fromEntries(limitsBySchema));
}

async function formatSource(path, source) {
  return prettier.format(source, { ...(await prettier.resolveConfig(path)), filepath: path });
}

const specificationText = readFileSync(SPECIFICATION_PATH, 'utf8');
const sourcesByPath = {
  'src/api/schema.d.ts': await generateTypes(specificationText),
  'src/domain/fieldLimits.json': generateFieldLimits(specificationText),
};

for (const [path, source] of Object.entries(sourcesByPath)) {
  const expectedText = await formatSource(path, source);
  if (!process.argv.includes('--check')) {
    writeFileSync(path, expectedText);
  } else if (!existsSync(path) || readFileSync(path, 'utf8') !== expectedText) {
    console.error(`${path} does not match ${SPECIFICATION_PATH}. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
