import { screen } from '@testing-library/react-native';
import { press } from '../../../test/support/interactions';
import { pressAdvance, renderScoring } from '../../../test/support/renderScoring';

const listNativeViews = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');

/** Returns the native views that received new props during `action`. */
async function listRenderedViews(action) {
  const propsBefore = new Set(listNativeViews().map((view) => view.props));
  await action();
  return listNativeViews().filter((view) => !propsBefore.has(view.props));
}

const listControlNames = (views) =>
  views
    .filter((view) => view.props.onClick)
    .map((view) => view.props.accessibilityLabel)
    .filter(Boolean);

async function renderLineWithScore(pigCount = 0) {
  await renderScoring({ isLineMode: true, pigs: Array(pigCount).fill({}) });
  await press('Left cranial lobe: 1', 'checkbox');
}

test('a tap in line mode renders no other control', async () => {
  await renderLineWithScore();
  const views = await listRenderedViews(() => press('Right middle lobe: 3', 'checkbox'));
  expect(listControlNames(views)).toEqual(['Right middle lobe: 3']);
});

test.each([0, 1999])(
  'a tap in line mode renders at most 12 views after %d pigs',
  async (pigCount) => {
    await renderLineWithScore(pigCount);
    const views = await listRenderedViews(() => press('Right middle lobe: 3', 'checkbox'));
    expect(views.length).toBeLessThanOrEqual(12);
  },
);

test('an advance in line mode renders only the score buttons that it clears', async () => {
  await renderLineWithScore();
  const views = await listRenderedViews(pressAdvance);
  expect(listControlNames(views).filter((name) => name.includes(':'))).toEqual([
    'Left cranial lobe: 1',
  ]);
});

test('a tap in the detail view renders only the old and the new choice', async () => {
  await renderScoring();
  await press('Pleurisy: 1', 'radio');
  const views = await listRenderedViews(() => press('Pleurisy: 3', 'radio'));
  expect(listControlNames(views)).toEqual(['Pleurisy: 1', 'Pleurisy: 3']);
});
