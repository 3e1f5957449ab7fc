import { splitIntoChunks } from '../../database/sql';
import { renderHeading, renderNote } from './elements';
import { html } from './html';

const PHOTOS_PER_ROW = 3;

function renderRow(photos, { describePhoto }) {
  const renderPhoto = ({ photo, base64 }) =>
    html`<figure>
      <img src="data:image/jpeg;base64,${base64}" alt="" />
      <figcaption>${describePhoto(photo)}</figcaption>
    </figure>`;
  return html`<div class="row photos">${photos.map(renderPhoto)}</div>`;
}

/** `photoFiles` are `{ photo, base64 }`, with `base64` null for a photo that could not be read. */
export function renderPhotos(photoFiles, text) {
  const { t } = text;
  const availableFiles = photoFiles.filter(({ base64 }) => base64 !== null);
  const missingNames = photoFiles
    .filter(({ base64 }) => base64 === null)
    .map(({ photo }) => text.describePhoto(photo));
  const missingNote = t('report.photosLeftOut', { photos: missingNames.join('; ') });
  const [firstRow, ...otherRows] = splitIntoChunks(availableFiles, PHOTOS_PER_ROW).map((row) =>
    renderRow(row, text),
  );
  return html`<section class="unbroken">
      ${renderHeading(t('report.photos'))} ${renderNote(missingNames.length > 0 && missingNote)}
      ${firstRow}
    </section>
    ${otherRows.map((row) => html`<div class="unbroken">${row}</div>`)}`;
}
