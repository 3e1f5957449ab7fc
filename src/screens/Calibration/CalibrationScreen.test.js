import { screen } from '@testing-library/react-native';
import { press } from '../../../test/support/interactions';
import { getShippedImage } from '../../../test/support/referenceImages';
import { renderApp } from '../../../test/support/renderApp';
import { createCatalogueServer, renderCatalogue } from '../../../test/support/renderCatalogue';

const QUESTION_COUNT = 13;

async function startIleitisRound() {
  await press(/^Calibrate your eye/);
  await press(/^Ileitis/, 'radio');
  await press('Start');
}

async function renderOfflineRound() {
  const app = await renderCatalogue();
  await app.setAirplaneMode(true);
  await startIleitisRound();
  return app;
}

function getTrueGrade() {
  const imageId = screen.getByLabelText('Picture to score').props.testID.split(/-(.*)/)[1];
  return getShippedImage(imageId).trueValues.ileitisGrade;
}

async function finishRound(chooseGrade) {
  for (let number = 1; number <= QUESTION_COUNT; number += 1) {
    await press(`Grade ${chooseGrade(getTrueGrade())}`);
    await press(number === QUESTION_COUNT ? 'See your result' : 'Next picture');
  }
}

test('a question shows no thumbnail beside its picture', async () => {
  await renderOfflineRound();
  expect(screen.getAllByTestId(/^referenceImage-/)).toHaveLength(1);
});

test('a wrong answer gets the true value', async () => {
  await renderOfflineRound();
  const trueGrade = getTrueGrade();
  await press(`Grade ${(trueGrade + 1) % 4}`);
  expect(screen.getByText(`Not quite. The answer: Grade ${trueGrade}`)).toBeOnTheScreen();
});

test('a perfect round shows very good agreement', async () => {
  await renderOfflineRound();
  await finishRound((trueGrade) => trueGrade);
  expect(screen.getByText('Very good agreement')).toBeOnTheScreen();
  expect(screen.getByText('1.00')).toBeOnTheScreen();
});

test('scoring one grade too high is reported with the missed pictures', async () => {
  await renderOfflineRound();
  await finishRound((trueGrade) => Math.min(trueGrade + 1, 3));
  expect(screen.getByText('You tend to score high')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /You said/ })).toHaveLength(9);
});

test('a result survives a restart', async () => {
  const app = await renderOfflineRound();
  await finishRound((trueGrade) => trueGrade);
  await app.restart();
  await press('Catalogue', 'tab');
  await press('Calibrate your eye, Ileitis · last kappa 1.00');
  expect(await screen.findByText(/13 of 13 correct/)).toBeOnTheScreen();
});

test('a result that cannot be saved says so', async () => {
  const app = await renderOfflineRound();
  jest.spyOn(app.workspace.userStorage, 'setJson').mockRejectedValue(new Error('ENOSPC'));
  await finishRound((trueGrade) => trueGrade);
  expect(screen.getByText('This result could not be saved on the phone.')).toBeOnTheScreen();
});

test('Back asks before it ends a round that has answers', async () => {
  await renderOfflineRound();
  await press('Grade 0');
  await press('Back');
  await press('Keep going');
  expect(screen.getByText('Picture 1 of 13')).toBeOnTheScreen();
});

test('a round cannot start before its pictures have downloaded', async () => {
  const server = createCatalogueServer();
  server.refuse('downloadReferenceImage', { count: Infinity });
  await renderApp({ server });
  await press('Catalogue', 'tab');
  await press(/^Calibrate your eye/);
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
