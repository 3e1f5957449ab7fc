import { fireEvent, screen } from '@testing-library/react-native';
import { press, selectOption, type } from '../../../test/support/interactions';
import {
  findOpenPig,
  pressAdvance,
  renderScoring,
  scoreLobe,
} from '../../../test/support/renderScoring';

test('only the organs of the session have tabs', async () => {
  await renderScoring({ session: { organs: ['heart', 'liver'] } });
  expect(screen.queryByRole('tab', { name: 'Lungs' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Heart', selected: true })).toBeOnTheScreen();
});

test('the advance button reads "All normal, next" on an untouched pig', async () => {
  await renderScoring();
  expect(screen.getByRole('button', { name: 'All normal, next' })).toBeOnTheScreen();
});

test('the advance button reads "Rest normal, next" once something is scored', async () => {
  await renderScoring();
  await press('Pleurisy: 2', 'radio');
  expect(screen.getByRole('button', { name: 'Rest normal, next' })).toBeOnTheScreen();
});

test('advancing from another tab returns to the first organ', async () => {
  await renderScoring();
  await press('Liver', 'tab');
  await pressAdvance();
  expect(await screen.findByRole('radio', { name: 'Pleurisy: 0' })).toBeOnTheScreen();
});

test('the keypad enters an exact percentage', async () => {
  await renderScoring({ session: { lungMethod: 'LOBE_PERCENT' } });
  await press('Left caudal lobe', 'radio');
  for (const name of ['Exact %', '3', '4', 'Save']) {
    await press(name);
  }
  expect(screen.getByLabelText('Total: 8.5%')).toBeOnTheScreen();
});

test('the keypad refuses a percentage above 100', async () => {
  await renderScoring({ session: { lungMethod: 'LOBE_PERCENT' } });
  for (const name of ['Exact %', '2', '5', '5', 'Save']) {
    await press(name);
  }
  expect(screen.getByText('Enter a number from 0 to 100')).toBeOnTheScreen();
});

test('the intestine tab stores the grade and segment', async () => {
  const app = await renderScoring({ session: { organs: ['intestine'] } });
  await press('Ileitis: 2', 'radio');
  await selectOption('Affected segment', 'Jejunum');
  const [pig] = await app.listStoredPigs();
  expect(pig.scores.intestine).toEqual({ ileitisGrade: 2, segment: 'jejunum' });
});

test('describing another heart finding ticks it', async () => {
  const app = await renderScoring({ session: { organs: ['heart'] } });
  await press('Describe');
  await type('Other heart finding', 'Endocarditis');
  const [pig] = await app.listStoredPigs();
  expect(pig.scores.heart).toMatchObject({ other: true, otherNote: 'Endocarditis', severity: 1 });
});

test('a note is saved while it is typed', async () => {
  const app = await renderScoring();
  await press('Note');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Tattoo unreadable');
  expect(await app.listStoredPigs()).toMatchObject([{ notes: 'Tattoo unreadable' }]);
});

test('an app killed after a tap reopens on that pig with that score', async () => {
  const app = await renderScoring({ pigs: [{}, {}] });
  await scoreLobe('Right middle lobe', 3);
  await app.restart();
  await findOpenPig(3);
  expect(screen.getByLabelText('Total: 3 of 28')).toBeOnTheScreen();
});

test('a "Not scored" mark survives a restart', async () => {
  const app = await renderScoring();
  await press('Not scored', 'checkbox');
  await app.restart();
  expect(
    await screen.findByRole('checkbox', { name: 'Not scored', checked: true }),
  ).toBeOnTheScreen();
});

test('an app killed after leaving Scoring reopens on Home', async () => {
  const app = await renderScoring();
  await press('Back');
  await app.restart();
  expect(await screen.findByRole('button', { name: 'New session' })).toBeOnTheScreen();
});

test('the screen stays awake during scoring', async () => {
  const app = await renderScoring();
  expect(app.platform.records.isKeptAwake).toBe(true);
});

test('leaving Scoring lets the screen sleep', async () => {
  const app = await renderScoring();
  await press('Back');
  expect(app.platform.records.isKeptAwake).toBe(false);
});

describe('when saving fails', () => {
  async function renderWithFailedSave() {
    const app = await renderScoring();
    const savePigs = jest.spyOn(app.workspace.pigRepository, 'savePigs');
    savePigs.mockRejectedValue(new Error('database or disk is full'));
    await press('Pleurisy: 3', 'radio');
    await screen.findByText('Could not save to this phone');
    return { app, savePigs };
  }

  test('Retry stores the score', async () => {
    const { app, savePigs } = await renderWithFailedSave();
    savePigs.mockRestore();
    await press('Retry');
    const [pig] = await app.workspace.pigRepository.listPigs(app.seeded.sessionId);
    expect(pig.scores.lung.pleurisy).toBe(3);
  });

  test('Finish stays on the pig', async () => {
    await renderWithFailedSave();
    await press('Finish');
    expect(await findOpenPig(1)).toBeOnTheScreen();
  });

  test('Back asks first', async () => {
    await renderWithFailedSave();
    await press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
