import { action, makeObservable, observable, observableRef } from 'mobx';
import { createPeriod } from '../domain/periods';
import { countPigs } from '../domain/sessions';
import { EXPORT_FORMATS } from '../reports/export/exportFormats';
import { writeExport } from '../reports/export/writeExport';
import { getFileStem } from '../reports/fileNames';

export const FORMAT_NAMES = Object.keys(EXPORT_FORMATS);

const NO_FILTERS = { farmId: '', context: '', status: '', period: createPeriod('all') };

export class ExportStore {
  format = FORMAT_NAMES[0];
  selectedIds;

  /** An empty string matches every session. */
  filters = NO_FILTERS;

  /** From 0 to 100 while the file is being written, otherwise null. */
  progressPercent = null;

  #workspace;
  #initialIds;
  #abortController = null;

  constructor(workspace, initialIds = []) {
    this.#initialIds = new Set(initialIds);
    this.#workspace = workspace;
    this.selectedIds = this.#initialIds;
    makeObservable(this, {
      format: observable,
      selectedIds: observableRef,
      filters: observableRef,
      progressPercent: observable,
      setFormat: action,
      setFilters: action,
      setSelected: action,
      setProgress: action,
    });
  }

  /** Lists the sessions that the screen was opened with first, then the others, newest first. */
  async listSessions() {
    const sessions = await this.#workspace.sessionRepository.listSessions();
    const isInitial = ({ id }) => this.#initialIds.has(id);
    return [...sessions.filter(isInitial), ...sessions.filter((session) => !isInitial(session))];
  }

  setFormat(format) {
    this.format = format;
  }

  setFilters(changes) {
    this.filters = { ...this.filters, ...changes };
  }

  clearFilters() {
    this.setFilters(NO_FILTERS);
  }

  setSelected(sessions, isSelected) {
    const selectedIds = new Set(this.selectedIds);
    sessions.forEach(({ id }) => (isSelected ? selectedIds.add(id) : selectedIds.delete(id)));
    this.selectedIds = selectedIds;
  }

  setProgress(progressPercent) {
    this.progressPercent = progressPercent;
  }

  filterMatching(sessions) {
    const { period, ...expectedValues } = this.filters;
    const conditions = Object.entries(expectedValues).filter(([, value]) => value !== '');
    const { fromDate, toDate } = period;
    return sessions.filter(
      (session) =>
        conditions.every(([field, value]) => session[field] === value) &&
        (!fromDate || session.date >= fromDate) &&
        (!toDate || session.date <= toDate),
    );
  }

  filterSelected(sessions) {
    const { selectedIds } = this;
    return sessions.filter(({ id }) => selectedIds.has(id));
  }

  /** Writes `sessions` to a file and opens the share sheet. Resolves quietly after `cancelExport`. */
  async exportSessions(sessions) {
    const { platform, exportDirectory } = this.#workspace;
    const { fileSuffix, mimeType } = EXPORT_FORMATS[this.format];
    const fileName = getFileStem(sessions) + fileSuffix;
    const path = `${exportDirectory}/${fileName}`;
    this.#abortController = new AbortController();
    const { signal } = this.#abortController;

    this.setProgress(0);
    try {
      await this.#writeFile(sessions, path, signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      this.setProgress(null);
    }
    if (!signal.aborted) {
      await platform.shareSheet.shareFile({ path, mimeType, title: fileName });
    }
  }

  cancelExport() {
    this.#abortController?.abort();
  }

  async #writeFile(sessions, path, signal) {
    const { platform, exportRepository, exportDirectory, i18n } = this.#workspace;
    const { format } = this;
    const totalPigCount = Math.max(1, countPigs(sessions));
    await platform.files.makeDirectory(exportDirectory);
    await writeExport({
      files: platform.files,
      exportRepository,
      sessions,
      format,
      language: i18n.language,
      path,
      signal,
      // Sync can add pigs after they were counted.
      onProgress: (pigCount) =>
        this.setProgress(Math.min(100, Math.floor((100 * pigCount) / totalPigCount))),
    });
  }
}
