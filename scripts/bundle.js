/** Builds both release bundles as Gradle and Xcode do, checks their content and compiles them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { findDevelopmentSources } from './bundleSources';

const PLATFORMS = ['ios', 'android'];
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

// The .example domain is reserved. Native builds bundle again and never read this output.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'https://api.pluckscore.example';

function exportBundle(platform, outputDirectory) {
  const bundlePath = `${outputDirectory}/main.js`;
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  return { bundlePath, sourceMapPath };
}

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentSources.join(', ')}`);
  }
}

for (const platform of PLATFORMS) {
  const outputDirectory = `build/${platform}`;
  const bytecodePath = `${outputDirectory}/main.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  const { bundlePath, sourceMapPath } = exportBundle(platform, outputDirectory);
  assertNoDevelopmentSources(sourceMapPath);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${bytecodePath}: ${megabytes} MB of Hermes bytecode for ${apiUrl}`);
}
