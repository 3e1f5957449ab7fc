import { screen } from '@testing-library/react-native';
import { addPhoto, createPig, createSession } from './factories';
import { renderApp } from './renderApp';

test('starts signed out on the sign-in screen', async () => {
  await renderApp({ isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('keeps seeded data across a restart', async () => {
  const app = await renderApp({
    isAirplaneMode: true,
    async seed(workspace) {
      const pig = await createPig(workspace, { sessionId: await createSession(workspace) });
      return addPhoto(workspace, pig);
    },
  });

  await app.restart();

  expect(await app.workspace.photoRepository.getPhoto(app.seeded.id)).toMatchObject(app.seeded);
});
