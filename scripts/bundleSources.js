import path from 'node:path';

const RELEASE_SOURCE_PATTERN = /^(index\.js$|app\.json$|src\/|assets\/|node_modules\/)/;
const PROJECT_TEST_PATTERN = /^src\/.*\.test\.js$/;
// Metro's generated prelude and entry calls, and Expo's virtual polyfills.
const VIRTUAL_SOURCE_PATTERN = /^(__prelude__$|\0|require-)/;

/** Returns the entries of a source map's `sources` that do not belong in a release. */
export function findDevelopmentSources(sources, projectDirectory) {
  return sources
    .filter((source) => !VIRTUAL_SOURCE_PATTERN.test(source))
    .map((source) => path.relative(projectDirectory, source).replaceAll(path.sep, '/'))
    .filter((source) => !RELEASE_SOURCE_PATTERN.test(source) || PROJECT_TEST_PATTERN.test(source));
}
