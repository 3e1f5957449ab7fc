import { AppState } from 'react-native';
import { appState } from './appState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the state %s reads as isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
  expect(listener).toHaveBeenCalledWith(isForeground);
});
