import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { press } from '../../../test/support/interactions';
import { findOpenPig, pressAdvance, renderScoring } from '../../../test/support/renderScoring';

const createTouchEvent = (locationX, locationY) => ({ nativeEvent: { locationX, locationY } });

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

test('a touch on the diagram selects the lobe where it began', async () => {
  await renderScoring();
  const { onResponderGrant, onResponderRelease } = screen.getByTestId('lobeSelector').props;
  await act(async () => {
    onResponderGrant(createTouchEvent(150, 170));
    onResponderRelease(createTouchEvent(2, 2));
  });
  expect(screen.getByRole('radio', { name: 'Right caudal lobe' })).toBeChecked();
});

test.each(['lung', 'heart'])(
  'no scroll view consumes a tap on the %s note while the keyboard is open',
  async (organ) => {
    await renderScoring({ session: { organs: [organ] } });
    await press('Note');
    const tapPolicies = listAncestors(screen.getByRole('button', { name: 'Done' }))
      .filter(({ type }) => type === 'RCTScrollView')
      .map(({ props }) => props.keyboardShouldPersistTaps);
    expect(tapPolicies).toEqual(['handled']);
  },
);

test('the screen reader announces the next pig', async () => {
  await renderScoring();
  await pressAdvance();
  await findOpenPig(2);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Pig 2');
});

test('the screen reader announces a refused number', async () => {
  await renderScoring({ session: { lungMethod: 'LOBE_PERCENT' } });
  for (const name of ['Exact %', '2', '5', '5', 'Save']) {
    await press(name);
  }
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a number from 0 to 100',
  );
});
