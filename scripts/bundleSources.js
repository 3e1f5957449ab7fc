const RELEASE_SOURCE_PATTERN = /^\/(index\.js$|app\.json$|src\/|assets\/|node_modules\/)/;
const APP_TEST_PATTERN = /^\/src\/.*\.test\.js$/;
// Metro's generated prelude and Expo's virtual polyfills.
const VIRTUAL_SOURCE_PATTERN = /^(__prelude__$|\0polyfill:)/;

/** Returns the source map `sources` (paths from the project root) that do not belong in a release. */
export function findDevelopmentSources(sources) {
  return sources
    .filter((source) => !VIRTUAL_SOURCE_PATTERN.test(source))
    .filter((source) => !RELEASE_SOURCE_PATTERN.test(source) || APP_TEST_PATTERN.test(source));
}
