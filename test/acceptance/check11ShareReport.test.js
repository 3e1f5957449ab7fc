import { waitFor } from '@testing-library/react-native';
import { createPig, createSession } from '../support/factories';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

// test/reportPdf/check11PrintedReport.test.js prints the document and checks the PDF's text.
test('Acceptance check 11: a PDF with charts and the session facts opens in the share sheet', async () => {
  const { platform } = await renderApp({
    isAirplaneMode: true,
    seed: async (workspace) => createPig(workspace, { sessionId: await createSession(workspace) }),
  });

  await press(/^Oak Hill · B-2417/);
  await press('Create report');
  await press('Share');

  await waitFor(() => expect(platform.records.shares).toHaveLength(1));
  expect(platform.records.shares[0]).toMatchObject({
    action: 'share',
    path: '/cache/exports/PluckScore_Oak-Hill_B-2417_2026-03-02.pdf',
    mimeType: 'application/pdf',
  });
  expect(platform.records.pdfs[0].html).toMatch(/<h1>Oak Hill<.*B-2417.*Slaughterhouse.*<svg/s);
});
