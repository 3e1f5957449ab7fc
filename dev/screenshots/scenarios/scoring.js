import { scoreLobes, startSession, takePhoto, tapScore } from '../../automation/scoringSteps';

const LOBE_GRADES = { cranialLeft: 1, cranialRight: 1, middleLeft: 2, middleRight: 3 };
const DRAFT_PIG_NO = 37;

const continueDraft = (device) => device.tap('home.continueAtPig', { pigNo: DRAFT_PIG_NO });

/** Makes the database worker receive invalid SQL in place of every write. Runs in the page. */
function failDatabaseWrites() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function postWithoutWrites(message) {
    const isWrite = message.method === 'executeBatch';
    postMessage.call(this, isWrite ? { method: 'queryRows', parameters: ['FAIL', []] } : message);
  };
}

export const scenarios = {
  async detail(device, { capture }) {
    await startSession(device);
    await capture('blank');
    await scoreLobes(device, LOBE_GRADES);
    await capture('lungs');
    await device.tap('domain.organ.intestine');
    await tapScore(device, 'domain.finding.ileitis', 2);
    await capture('intestine');
    await device.tap('domain.organ.heart');
    await device.tap('domain.finding.pericarditis');
    await capture('heart');
    await device.tap('domain.organ.liver');
    await tapScore(device, 'domain.finding.milkSpots', '1–10');
    await capture('liver');
    await device.tap('scoring.note');
  },
  async line(device, { capture }) {
    await startSession(device);
    await scoreLobes(device, LOBE_GRADES);
    await device.tap('domain.organ.liver');
    await tapScore(device, 'domain.finding.milkSpots', '1–10');
    await device.tap('scoring.lineView');
    await capture('afterLiver');
    await device.tap('scoring.undo');
    await device.tap('scoring.undo');
    await capture('afterLungs');
    await device.tap('domain.notScored');
  },
  async percent(device, { capture }) {
    await startSession(device, { lungMethod: 'LOBE_PERCENT' });
    await scoreLobes(device, { cranialLeft: 10, middleRight: 100, middleLeft: 50 });
    await capture('detail');
    await device.tap('scoring.lineView');
  },
  async fifths(device, { capture }) {
    await startSession(device, { lungMethod: 'LOBE7_0_5' });
    await scoreLobes(device, { cranialLeft: 5, middleRight: 2 });
    await capture('detail');
    await device.tap('scoring.lineView');
  },
  async pigNumber(device, { capture }) {
    await continueDraft(device);
    await device.tap('scoring.editPigNumber', { pigNo: DRAFT_PIG_NO });
    await device.tap('1');
    await device.tap('common.save');
    await capture('duplicate');
    for (const digit of '1208') await device.tap(digit);
    await device.tap('common.save');
    await takePhoto(device);
    await device.getControl('scoring.viewPhoto').waitFor();
  },
  async banners(device, { capture, page }) {
    await continueDraft(device);
    await device.setCameraPermission('denied');
    await device.tap('scoring.photo');
    await capture('cameraDenied');
    await page.evaluate(failDatabaseWrites);
    await tapScore(device, 'domain.finding.pleurisy', 2);
    await device.getText('scoring.saveFailedTitle').waitFor();
  },
  async singlePig(device, { capture }) {
    await device.tap('Oak Hill · B-2409');
    await device.tap(/^(Pigs|Cerdos|Schweine) \(/);
    await device.tap(/^(Pig|Cerdo|Schwein) 2, /);
    await capture('locked');
    await device.tap('common.reopen');
    await device.getText('scoring.completed').waitFor({ state: 'hidden' });
  },
  imagePlaceholder: {
    account: 'new',
    prepare: ({ page }) => page.route('**/api/ref-images/files/*', (route) => route.abort()),
    async run(device, { capture }) {
      await startSession(device);
      await capture('lungs');
      await device.tap('domain.organ.liver');
    },
  },
};
