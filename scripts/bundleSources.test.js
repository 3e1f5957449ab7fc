import { findDevelopmentSources } from './bundleSources';

test.each([
  'dev/standIns/files.js',
  'test/support/factories.js',
  'server/src/app.js',
  'src/App.test.js',
])('%s is development code', (source) => {
  expect(findDevelopmentSources([`/project/${source}`], '/project')).toEqual([source]);
});

test('app code, packages and virtual modules are release code', () => {
  const sources = [
    '__prelude__',
    '/project/index.js',
    '/project/src/App.js',
    '/project/node_modules/a/dev/b.js',
  ];
  expect(findDevelopmentSources(sources, '/project')).toEqual([]);
});
