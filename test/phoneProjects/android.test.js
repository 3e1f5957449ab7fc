import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const appManifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

function listPermissions(manifest, pattern = /<uses-permission\s+android:name="([^"]+)"/g) {
  return [...manifest.matchAll(pattern)].map(([, name]) => name.replace('android.permission.', ''));
}

function readLibraryManifests() {
  const packageDirectories = execFileSync('npm', ['ls', '--all', '--omit=dev', '--parseable'], {
    encoding: 'utf8',
  });
  return packageDirectories
    .split('\n')
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

test('no library adds a permission that the app manifest neither declares nor removes', () => {
  const reviewedPermissions = listPermissions(appManifest);
  const libraryPermissions = readLibraryManifests().flatMap((manifest) =>
    listPermissions(manifest),
  );
  expect(libraryPermissions).toContain('WRITE_EXTERNAL_STORAGE');
  expect(libraryPermissions.filter((name) => !reviewedPermissions.includes(name))).toEqual([]);
});

test('the app requests only the permissions in use', () => {
  expect(listPermissions(appManifest, /<uses-permission android:name="([^"]+)" \/>/g)).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});
