import { parseDeepLink } from './deepLinks';

test('an invitation link needs a signed-in user and carries its code', () => {
  expect(parseDeepLink('pluckscore://join?code=AB12-CD34')).toEqual({
    routeName: 'JoinFarm',
    needsSignIn: true,
    params: { code: 'AB12-CD34' },
  });
});

test('letter case and a trailing slash do not change the target', () => {
  expect(parseDeepLink('PluckScore://Reset-Password/?code=x').routeName).toBe('ResetPassword');
});

test('a link with two codes carries none', () => {
  expect(parseDeepLink('pluckscore://join?code=a&code=b').params).toEqual({});
});

test('an unknown link has no target', () => {
  expect(parseDeepLink('pluckscore://settings')).toBeNull();
});
