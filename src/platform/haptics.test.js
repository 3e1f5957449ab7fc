import { nativeHaptics } from '../../test/nativeModules/expoModules';
import { haptics } from './haptics';

test('signalAdvance plays a heavy impact', () => {
  haptics.signalAdvance();
  expect(nativeHaptics.impactAsync).toHaveBeenCalledWith('heavy');
});
