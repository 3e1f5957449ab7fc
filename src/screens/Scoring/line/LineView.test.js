import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../../../../test/support/interactions';
import { findOpenPig, pressAdvance, renderScoring } from '../../../../test/support/renderScoring';
import { listScoredOrgans } from '../../../domain/pigs';

const renderLine = (session) => renderScoring({ isLineMode: true, session });
const pressFinding = (name) => press(name, 'checkbox');
const setGridHeight = (height) =>
  fireEvent(screen.getByTestId('lineView'), 'layout', { nativeEvent: { layout: { height } } });

test('a normal pig takes one tap', async () => {
  const app = await renderLine();
  await pressAdvance('All normal, next');
  expect((await app.listStoredPigs()).map(listScoredOrgans)).toEqual([
    ['lung', 'intestine', 'heart', 'liver'],
  ]);
});

test('a pig with two lobe grades and pleurisy takes four taps', async () => {
  const app = await renderLine();
  await pressFinding('Left cranial lobe: 2');
  await pressFinding('Right middle lobe: 3');
  await pressFinding('Pleurisy: 2');
  await pressAdvance('Rest normal, next');
  await findOpenPig(2);
  expect(await app.listStoredPigs()).toMatchObject([
    { scores: { lung: { total: 5, pleurisy: 2 }, liver: { milkSpotBand: 'none' } } },
  ]);
});

test.each([
  ['LOBE7_0_4', 4, 'Total: 4 of 28'],
  ['LOBE7_0_5', 5, 'Total: 5 of 35'],
  ['LOBE_PERCENT', 50, 'Total: 5.0%'],
])('with %s, the button %d shows "%s"', async (lungMethod, value, expectedLabel) => {
  await renderLine({ lungMethod });
  await pressFinding(`Accessory lobe: ${value}`);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['Scar', { lung: { scar: true } }],
  ['Ileitis: 3', { intestine: { ileitisGrade: 3, segment: 'ileum' } }],
  ['Pericarditis', { heart: { pericarditis: true, severity: 1 } }],
  ['Milk spots: >10', { liver: { milkSpotBand: 'high' } }],
  ['Abscess', { liver: { abscess: true } }],
])('one tap on "%s" stores %j', async (name, scores) => {
  const app = await renderLine();
  await pressFinding(name);
  expect(await app.listStoredPigs()).toMatchObject([{ scores }]);
});

test('a second tap clears a button', async () => {
  await renderLine();
  await pressFinding('Left caudal lobe: 2');
  await pressFinding('Left caudal lobe: 2');
  expect(screen.getByLabelText('Total: 0 of 28')).toBeOnTheScreen();
});

test('Severe raises a heart finding to severity 2', async () => {
  const app = await renderLine();
  await pressFinding('Myocarditis');
  await pressFinding('Severe');
  expect(await app.listStoredPigs()).toMatchObject([{ scores: { heart: { severity: 2 } } }]);
});

test('a missed organ stays unscored', async () => {
  const app = await renderLine({ organs: ['lung', 'heart'] });
  await press('Not scored');
  await pressFinding('Heart');
  await pressAdvance();
  expect((await app.listStoredPigs()).map(listScoredOrgans)).toEqual([['lung']]);
});

test('a missed pig uses up its number', async () => {
  const app = await renderLine();
  await press('Not scored');
  await pressAdvance('Whole pig missed, next');
  await findOpenPig(2);
  expect(await app.listStoredPigs()).toEqual([]);
});

test('a session without lungs has no lobe rows', async () => {
  await renderLine({ organs: ['liver'] });
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

test('a short screen leaves the other organs off the lung page', async () => {
  await renderLine();
  setGridHeight(440);
  expect(screen.queryByRole('checkbox', { name: 'Abscess' })).toBeNull();
});

test('a short screen has the other organs on a second page', async () => {
  await renderLine();
  setGridHeight(440);
  await press('Other organs', 'tab');
  expect(screen.getByRole('checkbox', { name: 'Abscess' })).toBeOnTheScreen();
});

test('the app remembers the last view used', async () => {
  const app = await renderScoring();
  await press('Line');
  await app.restart();
  expect(await screen.findByRole('button', { name: 'Detail' })).toBeOnTheScreen();
});
