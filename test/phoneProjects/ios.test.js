import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { version } from '../../package.json';

const infoPlist = readFileSync('ios/PluckScore/Info.plist', 'utf8');
const xcodeProject = readFileSync('ios/PluckScore.xcodeproj/project.pbxproj', 'utf8');
const fontFileNames = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

test.each(fontFileNames)('%s is copied into the app and registered', (fileName) => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test.each(
  readdirSync('src/i18n/locales').filter((name) =>
    existsSync(`src/i18n/locales/${name}/photos.json`),
  ),
)('the camera permission has a text in %s', (language) => {
  const path = `PluckScore/${language}.lproj/InfoPlist.strings`;
  expect(xcodeProject).toContain(path);
  expect(readFileSync(`ios/${path}`, 'utf8')).toMatch(/^"NSCameraUsageDescription" = ".+";$/m);
});

test('the app version equals the one in package.json', () => {
  const versions = [...xcodeProject.matchAll(/MARKETING_VERSION = (.+);/g)].map(
    ([, value]) => value,
  );
  expect(versions).toEqual([version, version]);
});
