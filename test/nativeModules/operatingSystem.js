import { Platform } from 'react-native';
import { addCleanup } from '../support/cleanups';

export const OPERATING_SYSTEMS = ['ios', 'android'];

/** Makes `Platform` report this system until the end of the current test. */
export function setOperatingSystem(name, version = 36) {
  const replacedName = jest.replaceProperty(Platform, 'OS', name);
  const versionGetter = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  addCleanup(() => {
    replacedName.restore();
    versionGetter.mockRestore();
  });
}
