import { LOBE_CODES } from './lungMethods';
import { calculateImageTotals, SCALES } from './referenceImages';

/** The catalogue's subjects, in display order. `scale` is the key of `SCALES` that grades one. */
const TOPICS = [
  { id: 'pneumonia', organ: 'lung', conditions: ['pneumonia'], scale: null },
  { id: 'pleurisy', organ: 'lung', conditions: ['pleurisy'], scale: 'pleurisy' },
  { id: 'aspiration', organ: 'lung', conditions: ['aspiration', 'lobeAspiration'], scale: null },
  { id: 'lobe', organ: 'lung', conditions: ['lobe'], scale: 'lobe' },
  { id: 'ileitis', organ: 'intestine', conditions: ['ileitis'], scale: 'ileitis' },
  { id: 'normalHeart', organ: 'heart', conditions: ['normalHeart'], scale: 'heartSeverity' },
  { id: 'pericarditis', organ: 'heart', conditions: ['pericarditis'], scale: 'heartSeverity' },
  { id: 'myocarditis', organ: 'heart', conditions: ['myocarditis'], scale: 'heartSeverity' },
  { id: 'otherHeart', organ: 'heart', conditions: ['otherHeart'], scale: 'heartSeverity' },
  { id: 'milkSpots', organ: 'liver', conditions: ['milkSpots'], scale: 'milkSpots' },
  { id: 'discoloration', organ: 'liver', conditions: ['discoloration'], scale: null },
  { id: 'abscess', organ: 'liver', conditions: ['abscess'], scale: null },
];

const CONDITION_ORDER = TOPICS.flatMap((topic) => topic.conditions);

export function getTopic(image) {
  return TOPICS.find((topic) => topic.conditions.includes(image.condition));
}

/** Returns the topics of `organ`, or only the one with `topicId` if that is not null. */
export function listTopics(organ, topicId = null) {
  return TOPICS.filter(
    (topic) => topic.organ === organ && (topicId === null || topic.id === topicId),
  );
}

/** Returns the scale that all of `topics` share, or null. */
export function getSharedScale(topics) {
  return topics.every((topic) => topic.scale === topics[0].scale) ? topics[0].scale : null;
}

function getSortKey(image) {
  const { lobeCode, lobes, pleurisy, percent, ileitisGrade, severity, milkSpotCount } =
    image.trueValues;
  return [
    CONDITION_ORDER.indexOf(image.condition),
    LOBE_CODES.indexOf(lobeCode),
    pleurisy ?? percent ?? ileitisGrade ?? severity ?? milkSpotCount,
    lobes ? calculateImageTotals(image, 'LOBE_PERCENT').total : 0,
    image.isThumbnail ? 0 : 1,
  ];
}

function compareImages(first, second) {
  const secondKey = getSortKey(second);
  const differences = getSortKey(first).map((term, index) => term - secondKey[index]);
  return differences.find((difference) => difference !== 0) ?? first.id.localeCompare(second.id);
}

/** Orders `images` by topic, then lobe, then from mild to severe. */
export function sortImages(images) {
  return [...images].sort(compareImages);
}

/** A graded topic shows one picture per grade first, so that its whole scale is seen at once. */
function getSectionId(image) {
  const { id, organ, scale } = getTopic(image);
  if (id === 'lobe') return image.trueValues.lobeCode;
  if (organ === 'heart') return organ;
  return scale && !image.isThumbnail ? `${id}Examples` : id;
}

/**
 * Groups sorted `images` into sections `{ id, images }`. An id is a topic's id, that id with
 * `Examples`, a lobe code or `heart`. A `topicId` or `value` of null does not filter.
 */
export function listSections(images, { organ, topicId, value, method }) {
  const topics = listTopics(organ, topicId);
  const hasValue = (image) => SCALES[getTopic(image).scale].getValue(image, method) === value;
  const matchingImages = images.filter(
    (image) => topics.includes(getTopic(image)) && (value === null || hasValue(image)),
  );
  return [...new Set(matchingImages.map(getSectionId))].map((id) => ({
    id,
    images: matchingImages.filter((image) => getSectionId(image) === id),
  }));
}
