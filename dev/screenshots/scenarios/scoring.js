import { scoreLobes, startSession, tapScore } from '../../automation/scoringSteps';

const LOBE_GRADES = { cranialLeft: 1, cranialRight: 1, middleLeft: 2, middleRight: 3 };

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
  async duplicateNumber(device) {
    await startSession(device);
    await device.tap('scoring.allNormalNext');
    await device.tap('scoring.editPigNumber', { pigNo: 2 });
    await device.tap('1');
    await device.tap('common.save');
  },
  async cameraDenied(device) {
    await startSession(device);
    await device.setCameraPermission('denied');
    await device.tap('scoring.photo');
  },
};
