import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addPhoto, createPigs, createSession } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

/** Opens the report of a session whose pigs have one photo each. */
async function openReport({ pigCount = 2, status = 'completed', prepare } = {}) {
  async function seed(workspace) {
    const sessionId = await createSession(workspace, { status });
    const pigs = await createPigs(workspace, sessionId, Array(pigCount).fill({}));
    return { sessionId, photos: await Promise.all(pigs.map((pig) => addPhoto(workspace, pig))) };
  }
  const app = await renderApp({ seed, isAirplaneMode: true });
  await prepare?.(app);
  await press(/^Oak Hill · B-2417/);
  await press('Create report');
  await screen.findByRole('button', { name: 'Share' });
  return app;
}

function removeFirstPhotoFile({ platform, seeded }) {
  return platform.files.remove(`/documents/${seeded.photos[0].localUri}`);
}

async function waitForHtml({ platform: { records } }) {
  await waitFor(() => expect(records.shares).toHaveLength(1));
  return records.pdfs.at(-1).html;
}

const listCaptions = (html) => html.match(/(?<=<figcaption>).*?(?=<)/g) ?? [];

test('shows the organisation and the assessor', async () => {
  await openReport();

  expect(screen.getByText('Test Practice')).toBeOnTheScreen();
  expect(screen.getByText('Assessed by Test Vet 1 · vet1@practice.example')).toBeOnTheScreen();
});

test('warns that a draft is marked in the PDF', async () => {
  await openReport({ status: 'draft' });

  expect(screen.getByText(/^The PDF will be marked as a draft/)).toBeOnTheScreen();
});

test('"Save PDF" saves the file and confirms it', async () => {
  const { platform } = await openReport();

  await press('Save PDF');

  expect(await screen.findByText('PDF saved')).toBeOnTheScreen();
  expect(platform.records.shares).toMatchObject([{ action: 'save', mimeType: 'application/pdf' }]);
});

test('a cancelled save is not confirmed', async () => {
  const { platform } = await openReport();
  const saveFile = jest.spyOn(platform.shareSheet, 'saveFile').mockResolvedValue(false);

  await press('Save PDF');

  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Save PDF', disabled: false });
  expect(screen.queryByText('PDF saved')).toBeNull();
});

test('leaves a deselected photo out of the PDF', async () => {
  const app = await openReport();

  await press('Pig 1 · Lungs', 'checkbox');
  await press('Share');

  expect(listCaptions(await waitForHtml(app))).toEqual(['Pig 2 · Lungs']);
});

test('"Select none" leaves every photo out of the PDF', async () => {
  const app = await openReport();

  await press('Select none');
  await press('Share');

  expect(await waitForHtml(app)).not.toContain('<img');
});

test('puts no more than 12 photos in the PDF', async () => {
  const app = await openReport({ pigCount: 13 });

  await press('Share');

  expect(listCaptions(await waitForHtml(app))).toHaveLength(12);
});

test('names the photo limit when the session has more photos', async () => {
  await openReport({ pigCount: 13 });

  expect(screen.getByText('12 of 13 in the PDF · at most 12')).toBeOnTheScreen();
});

test('stops and says so when a selected photo cannot be downloaded', async () => {
  const { platform } = await openReport({ prepare: removeFirstPhotoFile });

  await press('Share');

  expect(await screen.findByText(/^1 selected photo could not be downloaded/)).toBeOnTheScreen();
  expect(platform.records.pdfs).toEqual([]);
});

test('names the missing photo in the PDF when the user continues', async () => {
  const app = await openReport({ prepare: removeFirstPhotoFile });
  await press('Share');

  await press('Continue anyway');

  const html = await waitForHtml(app);
  expect(html).toContain('Not available when this report was created: Pig 1 · Lungs.');
  expect(listCaptions(html)).toEqual(['Pig 2 · Lungs']);
});

test('says when the PDF cannot be created', async () => {
  const { platform } = await openReport();
  jest.spyOn(platform.pdf, 'createPdf').mockRejectedValue(new Error('PDF write failed'));

  await press('Share');

  expect(await screen.findByText(/^The PDF could not be created/)).toBeOnTheScreen();
});

test('opens no share sheet after the user has left', async () => {
  const { platform } = await openReport();
  let finishMove;
  jest
    .spyOn(platform.files, 'move')
    .mockReturnValue(new Promise((resolve) => (finishMove = resolve)));
  const shareFile = jest.spyOn(platform.shareSheet, 'shareFile');
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await waitFor(() => expect(platform.files.move).toHaveBeenCalled());

  await press('Back');
  await act(async () => finishMove());

  expect(shareFile).not.toHaveBeenCalled();
});

test('says when the session is deleted while it is open', async () => {
  const { workspace, seeded } = await openReport();

  await workspace.sessionRepository.deleteSession(seeded.sessionId);

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
