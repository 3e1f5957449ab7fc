import { action, makeObservable, observableRef, runInAction } from 'mobx';
import { getToday } from '../domain/calendarDate';
import { getSessionTitle } from '../domain/sessions';
import { renderReport } from '../reports/document/renderReport';
import { getFileStem } from '../reports/fileNames';
import { loadReport } from '../reports/loadReport';

/** Photos are embedded at full size; more would make the PDF too large for e-mail. */
export const MAXIMUM_PHOTO_COUNT = 12;

const MIME_TYPE = 'application/pdf';

export class ReportStore {
  /** Null until the user chooses; the session's first photos are then selected. */
  chosenPhotoIds = null;

  /** The selected photos that the last attempt could not read or download. */
  missingPhotos = [];

  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
    makeObservable(this, {
      chosenPhotoIds: observableRef,
      missingPhotos: observableRef,
      selectPhotos: action,
    });
  }

  loadReport(sessionId) {
    return loadReport(this.#workspace, sessionId);
  }

  filterSelected(photos) {
    return this.chosenPhotoIds === null
      ? photos.slice(0, MAXIMUM_PHOTO_COUNT)
      : photos.filter(({ id }) => this.chosenPhotoIds.includes(id));
  }

  selectPhotos(photos) {
    this.chosenPhotoIds = photos.map(({ id }) => id);
    this.missingPhotos = [];
  }

  /**
   * Creates the PDF of `report` and hands it to `destination`: 'share' or 'save'. If a selected photo
   * is unavailable it stops and sets `missingPhotos`, unless `isMissingPhotoAllowed`.
   * Resolves to whether the file was shared or saved.
   */
  async deliverPdf({ report, destination, isMissingPhotoAllowed }) {
    const photoFiles = await this.#readPhotos(this.filterSelected(report.photos));
    const missingFiles = photoFiles.filter(({ base64 }) => base64 === null);
    const isBlocked = missingFiles.length > 0 && !isMissingPhotoAllowed;
    runInAction(() => {
      this.missingPhotos = isBlocked ? missingFiles.map(({ photo }) => photo) : [];
    });
    if (isBlocked) {
      return false;
    }

    const { shareSheet } = this.#workspace.platform;
    const file = { path: await this.#createPdf(report, photoFiles), mimeType: MIME_TYPE };
    return destination === 'save'
      ? shareSheet.saveFile(file)
      : shareSheet.shareFile({ ...file, title: getSessionTitle(report.session) });
  }

  #readPhotos(photos) {
    const { photoStore, platform } = this.#workspace;
    const readPhoto = async (photo) => ({
      photo,
      base64: await photoStore
        .getPhotoPath(photo)
        .then((path) => platform.files.readBase64(path))
        .catch(() => null),
    });
    return Promise.all(photos.map(readPhoto));
  }

  async #createPdf(report, photoFiles) {
    const { platform, i18n, exportDirectory } = this.#workspace;
    const fileName = getFileStem([report.session]);
    const html = renderReport({ report, photoFiles, creationDate: getToday(), i18n });
    const temporaryPath = await platform.pdf.createPdf({ html, fileName });
    const path = `${exportDirectory}/${fileName}.pdf`;
    await platform.files.makeDirectory(exportDirectory);
    await platform.files.move(temporaryPath, path);
    return path;
  }
}
