import { DeviceEventEmitter } from 'react-native';
import '../../test/nativeModules/reactNativeModules';
import { addCleanup } from '../../test/support/cleanups';
import { connectivity } from './connectivity';

const emitState = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

test('a new listener receives the current state', async () => {
  const isOnline = await new Promise((resolve) => addCleanup(connectivity.subscribe(resolve)));
  expect(isOnline).toBe(true);
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'unknown', isConnected: null }, true],
])('the state %j reads as isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  addCleanup(connectivity.subscribe(listener));
  emitState(state);
  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

test('a connection triggers no reachability request', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  addCleanup(connectivity.subscribe(() => {}));
  emitState({ type: 'wifi', isConnected: true });
  expect(fetchSpy).not.toHaveBeenCalled();
});
