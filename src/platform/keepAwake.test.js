import { nativeKeepAwake } from '../../test/nativeModules/expoModules';
import { keepAwake } from './keepAwake';

test('deactivate releases the tag that activate acquired', async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();
  const [tag] = nativeKeepAwake.activate.mock.lastCall;
  expect(nativeKeepAwake.deactivate).toHaveBeenCalledWith(tag);
});
