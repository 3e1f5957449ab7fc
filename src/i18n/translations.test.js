import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';

const SOURCE_DIRECTORY = join(__dirname, '..');
const PLURAL_SUFFIX = /_(one|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const getBundle = (language) => createI18n(language).getResourceBundle(language, 'translation');
const getTexts = (language) => Object.fromEntries(flattenTexts(getBundle(language)));
const listVariables = (text) => [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();

/** Returns each quoted key in the source as a pattern, in which `${...}` matches any segment. */
function listKeyReferences() {
  const sections = Object.keys(getBundle('en')).join('|');
  const keyLiteral = new RegExp(`['"\`]((?:${sections})\\.(?:[\\w.]|\\$\\{[^}]+\\})+)['"\`]`, 'g');
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .flatMap((path) => [...readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').matchAll(keyLiteral)])
    .map(([, key]) => ({ key, pattern: new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+')}$`) }));
}

const englishTexts = getTexts('en');
const definedKeys = Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX, ''));
const references = listKeyReferences();

test('every key in the source has a text', () => {
  const missing = references.filter(({ pattern }) => !definedKeys.some((key) => pattern.test(key)));
  expect(missing.map(({ key }) => key)).toEqual([]);
});

test('every text is used in the source', () => {
  expect(definedKeys.filter((key) => !references.some(({ pattern }) => pattern.test(key)))).toEqual(
    [],
  );
});

describe.each(Object.keys(LANGUAGES).filter((language) => language !== 'en'))('%s', (language) => {
  const texts = getTexts(language);

  test('has the same keys as English', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test('uses the same variables as English', () => {
    const differingKeys = Object.keys(englishTexts).filter(
      (key) => listVariables(texts[key]).join() !== listVariables(englishTexts[key]).join(),
    );
    expect(differingKeys).toEqual([]);
  });
});
