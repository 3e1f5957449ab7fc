import { polygonContains } from 'd3-polygon';
import { LOBE_CODES } from './lungMethods';
import lungOutline from './lungOutline.json';

/** The end points of a path's curves lie close enough together to stand for its outline. */
function toPolygon(path) {
  return path
    .split(/[MCZ]/)
    .filter(Boolean)
    .map((segment) => segment.trim().split(' ').slice(-2).map(Number));
}

const LOBE_POLYGONS = LOBE_CODES.map((lobeCode) => toPolygon(lungOutline.lobes[lobeCode].path));

function getDistance(polygon, x, y) {
  if (polygonContains(polygon, [x, y])) {
    return 0;
  }
  return Math.min(...polygon.map(([pointX, pointY]) => Math.hypot(pointX - x, pointY - y)));
}

/** Returns the code of the lobe at or nearest to a point in the outline's coordinates. */
export function findNearestLobe(x, y) {
  const distances = LOBE_POLYGONS.map((polygon) => getDistance(polygon, x, y));
  return LOBE_CODES[distances.indexOf(Math.min(...distances))];
}
