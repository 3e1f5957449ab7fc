/** Fails if a dependency has native code that Gradle or CocoaPods would not link. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../package.json';

const PLATFORMS = ['ios', 'android'];

function runAutolinking(command, platform) {
  const commandArguments = [
    'node_modules/expo/bin/autolinking',
    command,
    '--json',
    '--platform',
    platform,
  ];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { encoding: 'utf8' }));
}

function listLinkedPackages(platform) {
  const reactNativeModules = runAutolinking('react-native-config', platform).dependencies;
  const expoModules = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform).modules;
  return [
    ...Object.keys(reactNativeModules).filter(
      (name) => reactNativeModules[name].platforms[platform],
    ),
    ...expoModules.map(({ packageName }) => packageName),
  ];
}

function hasNativeCode(packageName) {
  const directory = `node_modules/${packageName}`;
  return (
    existsSync(`${directory}/expo-module.config.json`) ||
    readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

// The native projects link react-native itself.
const nativePackages = Object.keys(dependencies).filter(
  (name) => name !== 'react-native' && hasNativeCode(name),
);

for (const platform of PLATFORMS) {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.includes(name));
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: all ${nativePackages.length} native dependencies autolink`);
}
