import { addPhoto, createFarm, createPigs, createSession } from '../support/factories';
import { openTestWorkspace } from '../support/openTestWorkspace';
import { printReport } from './printReport';

const user = {
  id: 'user-1',
  name: 'Test Vet',
  organisation: 'Test Practice',
  email: 'vet@practice.example',
};

async function createScoredSession(workspace, { affectedCount, ...fields }) {
  const sessionId = await createSession(workspace, { status: 'completed', ...fields });
  const pigs = Array.from({ length: 40 }, (_, index) => ({
    scores: { lung: { lobes: index < affectedCount ? [2, 1] : [] }, liver: {} },
  }));
  return { sessionId, pigs: await createPigs(workspace, sessionId, pigs) };
}

describe('Acceptance check 11: the printed report', () => {
  let pdf;

  beforeAll(async () => {
    const workspace = await openTestWorkspace({ account: { user } });
    const farmId = await createFarm(workspace);
    const previousBatch = { batchId: 'B-2409', date: '2026-01-12', affectedCount: 30 };
    await createScoredSession(workspace, { farmId, ...previousBatch });
    const { sessionId, pigs } = await createScoredSession(workspace, { farmId, affectedCount: 10 });
    await workspace.sessionRepository.saveConclusion(sessionId, 'Keep the vaccination programme.');
    await addPhoto(workspace, pigs[6], 'liver');
    pdf = await printReport(workspace, sessionId);
  });

  test('is A4', () => {
    expect(Math.abs(pdf.pages[0].width - 595)).toBeLessThan(1.5);
    expect(Math.abs(pdf.pages[0].height - 842)).toBeLessThan(1.5);
  });

  test.each([
    ['the organisation', 'Test Practice'],
    ['the assessor', 'Assessed by Test Vet · vet@practice.example'],
    ['the farm', 'Oak Hill'],
    ['the batch, date and context', /B-2417 .* 2 Mar 2026 .* Slaughterhouse/],
    ['the pig count and method', /PIGS 40 .* Grade 0–4 per lobe \(Madec\)/],
    ['the previous batch', 'Previous batch: B-2409, 12 Jan 2026'],
    ['the change in pneumonia', 'Pneumonia 25% 10/40 14–40% 75% ▼ 50 points lower'],
    ['the lobe map', /Pigs affected, by lobe .* 25% 25% 0% 0% 0% 0% 0% L R/],
    ['the conclusion', 'Keep the vaccination programme.'],
  ])('has %s on page one', (_, expectedText) => {
    expect(pdf.pages[0].text).toMatch(expectedText);
  });

  test('has the distribution chart with the count of each bin', () => {
    expect(pdf.text).toContain('Pigs by total score 30 0 0 1–2 10 3–5 0 6–9 0 10+');
  });

  test('has the trend chart with its axis', () => {
    expect(pdf.text).toMatch('Pneumonia: the farm’s trend 0% 20% 40% 60% 80%');
  });

  test('says that an unscored organ is not scored', () => {
    expect(pdf.pages[0].text).toContain('Ileitis Not scored');
  });

  test('has the photo on the page of its pig number and organ', () => {
    const photoPage = pdf.pages.find(({ text }) => text.includes('Pig 7 · Liver'));

    expect(photoPage.imageCount).toBe(1);
  });

  test('is not marked as a draft', () => {
    expect(pdf.text).not.toContain('Draft');
  });
});
