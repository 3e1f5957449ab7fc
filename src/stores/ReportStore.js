import { action, makeObservable, observable, observableRef } from 'mobx';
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

  /** The number of selected photos that the last attempt could not read or download. */
  missingPhotoCount = 0;

  #workspace;
  #isCancelled = false;

  constructor(workspace) {
    this.#workspace = workspace;
    makeObservable(this, {
      chosenPhotoIds: observableRef,
      missingPhotoCount: observable,
      selectPhotos: action,
      setMissingPhotoCount: action,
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
    this.missingPhotoCount = 0;
  }

  setMissingPhotoCount(count) {
    this.missingPhotoCount = count;
  }

  /**
   * Creates the PDF of `report` and hands it to `destination`: 'share' or 'save'. If a selected photo
   * is unavailable it stops and sets `missingPhotoCount`, unless `isMissingPhotoAllowed`.
   * Resolves to whether the file was shared or saved.
   */
  async deliverPdf({ report, destination, isMissingPhotoAllowed }) {
    this.#isCancelled = false;
    this.setMissingPhotoCount(0);
    const photoFiles = await this.#readPhotos(this.filterSelected(report.photos));
    const missingCount = photoFiles.filter(({ base64 }) => base64 === null).length;
    if (missingCount > 0 && !isMissingPhotoAllowed) {
      this.setMissingPhotoCount(missingCount);
      return false;
    }

    const { shareSheet } = this.#workspace.platform;
    const file = { path: await this.#createPdf(report, photoFiles), mimeType: MIME_TYPE };
    if (this.#isCancelled) {
      return false;
    }
    return destination === 'save'
      ? shareSheet.saveFile(file)
      : shareSheet.shareFile({ ...file, title: getSessionTitle(report.session) });
  }

  /** Keeps a PDF that is still being created from opening the share sheet over another screen. */
  cancelDelivery() {
    this.#isCancelled = true;
  }

  #readPhotos(photos) {
    const { photoStore, platform } = this.#workspace;
    const readPhoto = async (photo) => ({
      photo,
      base64: await photoStore
        .loadPhotoFile(photo)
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
