import { findDevelopmentSources } from './bundleSources';

test.each([
  '/dev/standIns/files.js',
  '/test/support/factories.js',
  '/server/src/app.js',
  '/src/App.test.js',
])('%s is development code', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

test('app code, packages and virtual modules are release code', () => {
  const sources = ['__prelude__', '/index.js', '/src/App.js', '/node_modules/a/dev/b.js'];
  expect(findDevelopmentSources(sources)).toEqual([]);
});
