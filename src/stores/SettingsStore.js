import { makeAutoObservable, runInAction } from 'mobx';
import { createJsonStorage } from './jsonStorage';

/** Preferences of this phone, whoever is signed in. */
export class SettingsStore {
  language;
  /** `detail` or `line`. */
  scoringView = 'detail';

  constructor({ platform, i18n }) {
    this.language = i18n.language;
    makeAutoObservable(this, {}, { autoBind: true });
    this.i18n = i18n;
    this.storage = createJsonStorage(platform.keyValueStorage, 'settings:');
  }

  async restore() {
    const language = await this.storage.getJson('language');
    const scoringView = await this.storage.getJson('scoringView');
    runInAction(() => {
      this.language = language ?? this.language;
      this.scoringView = scoringView ?? this.scoringView;
    });
    await this.i18n.changeLanguage(this.language);
  }

  async setLanguage(language) {
    this.language = language;
    await this.i18n.changeLanguage(language);
    await this.storage.setJson('language', language);
  }

  async setScoringView(scoringView) {
    this.scoringView = scoringView;
    await this.storage.setJson('scoringView', scoringView);
  }
}
