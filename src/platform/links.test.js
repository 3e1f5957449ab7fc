import { Linking } from 'react-native';
import { links } from './links';

test('a listener receives the URL of a link event', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  handleLink({ url: 'pluckscore://join?code=ABC' });
  expect(listener).toHaveBeenCalledWith('pluckscore://join?code=ABC');
});
