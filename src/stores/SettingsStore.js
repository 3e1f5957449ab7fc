import { actionBound, makeObservable, observable, runInAction } from 'mobx';
import { createJsonStorage } from './jsonStorage';

/** Preferences of this phone, whoever is signed in. */
export class SettingsStore {
  language;
  /** `detail` or `line`. */
  scoringView = 'detail';
  #i18n;
  #storage;

  constructor({ platform, i18n }) {
    this.language = i18n.language;
    this.#i18n = i18n;
    this.#storage = createJsonStorage(platform.keyValueStorage, 'settings:');
    makeObservable(this, {
      language: observable,
      scoringView: observable,
      setLanguage: actionBound,
      setScoringView: actionBound,
    });
  }

  async restore() {
    const language = await this.#storage.getJson('language');
    const scoringView = await this.#storage.getJson('scoringView');
    runInAction(() => {
      this.language = language ?? this.language;
      this.scoringView = scoringView ?? this.scoringView;
    });
    await this.#i18n.changeLanguage(this.language);
  }

  async setLanguage(language) {
    this.language = language;
    await this.#i18n.changeLanguage(language);
    await this.#storage.setJson('language', language);
  }

  async setScoringView(scoringView) {
    this.scoringView = scoringView;
    await this.#storage.setJson('scoringView', scoringView);
  }
}
