import { findNearestLobe } from './findNearestLobe';
import { LOBE_CODES } from './lungMethods';
import lungOutline from './lungOutline.json';

test.each(LOBE_CODES)('a point inside %s selects it', (lobeCode) => {
  const { labelX, labelY } = lungOutline.lobes[lobeCode];
  expect(findNearestLobe(labelX, labelY)).toBe(lobeCode);
});

test.each([
  [5, 185, 'middleLeft'],
  [270, 20, 'cranialRight'],
  [300, 380, 'caudalRight'],
])('the point (%d, %d) outside the lung selects %s', (x, y, expectedLobeCode) => {
  expect(findNearestLobe(x, y)).toBe(expectedLobeCode);
});
