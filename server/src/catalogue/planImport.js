import { isDeepStrictEqual } from 'node:util';
import { assertNoProblems } from './CatalogueError.js';
import { MAXIMUM_IMAGE_COUNT } from './manifestSchema.js';
import { findButtonsWithoutImage } from './scoreButtons.js';

function describeMissingThumbnail(button, storedImages) {
  const lostIds = storedImages
    .filter((image) => image.isThumbnail && button.matchesImage(image))
    .map((image) => `"${image.id}"`);
  const cause = lostIds.length > 0 ? `changing or removing ${lostIds.join(', ')}` : 'the import';
  return `${cause} leaves a score button without a thumbnail; add an image with isThumbnail: true and ${button.description}`;
}

/**
 * Compares a manifest with the stored `rows` and returns `{ addedImages, replacedImages, removedIds }`.
 * Throws a CatalogueError if the resulting catalogue is not valid.
 */
export function planImport(rows, { images, removedIds }) {
  const storedImages = rows.flatMap((row) => row.metadata ?? []);
  const storedById = new Map(storedImages.map((image) => [image.id, image]));
  const resultById = new Map([...storedById, ...images.map((image) => [image.id, image])]);
  removedIds.forEach((id) => resultById.delete(id));

  assertNoProblems([
    ...removedIds
      .filter((id) => !rows.some((row) => row.id === id))
      .map((id) => `remove: id "${id}" is not in the catalogue`),
    ...findButtonsWithoutImage([...resultById.values()]).map((button) =>
      describeMissingThumbnail(button, storedImages),
    ),
    ...(resultById.size > MAXIMUM_IMAGE_COUNT
      ? [`the catalogue would have ${resultById.size} images; the limit is ${MAXIMUM_IMAGE_COUNT}`]
      : []),
  ]);

  return {
    addedImages: images.filter((image) => !storedById.has(image.id)),
    replacedImages: images.filter(
      (image) => storedById.has(image.id) && !isDeepStrictEqual(image, storedById.get(image.id)),
    ),
    removedIds: removedIds.filter((id) => storedById.has(id)),
  };
}
