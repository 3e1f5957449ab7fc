import { action, makeObservable, observableRef } from 'mobx';
import { createQuestions, summarizeAnswers } from '../domain/calibration';

const RESULTS_KEY = 'calibrationResults';
const MAXIMUM_RESULT_COUNT = 100;

/** One round of calibration, and the user's earlier results, which stay on the phone. */
export class CalibrationStore {
  /** Null, or `{ scale, method, questions, answers, questionIndex, result }`. */
  round = null;
  /** Newest first. */
  results = [];
  saveError = null;

  #catalogueStore;
  #userStorage;

  constructor({ catalogueStore, userStorage }) {
    this.#catalogueStore = catalogueStore;
    this.#userStorage = userStorage;
    makeObservable(this, {
      round: observableRef,
      results: observableRef,
      saveError: observableRef,
      setState: action,
    });
  }

  setState(state) {
    Object.assign(this, state);
  }

  async loadResults() {
    const results = (await this.#userStorage.getJson(RESULTS_KEY)) ?? [];
    this.setState({ results });
    return results;
  }

  countQuestions(settings) {
    return this.#createQuestions(settings).length;
  }

  startRound({ scale, method }) {
    const settings = { scale, method: scale === 'lobe' ? method : null };
    const questions = this.#createQuestions(settings);
    const round = { ...settings, questions, answers: [], questionIndex: 0, result: null };
    this.setState({ round, saveError: null });
  }

  /** Only the first answer to a question counts. The last answer also saves the result. */
  async answerQuestion(value) {
    const { questions, answers, questionIndex } = this.round;
    if (answers.length > questionIndex) return;
    this.#updateRound({ answers: [...answers, { ...questions[questionIndex], value }] });
    if (questionIndex < questions.length - 1) return;

    const { scale, method } = this.round;
    const summary = summarizeAnswers(this.round.answers, { scale, method });
    this.#updateRound({ result: { scale, method, ...summary, completedAt: Date.now() } });
    await this.saveResult();
  }

  /** After the last question, `questionIndex` equals the number of questions. */
  showNextQuestion() {
    this.#updateRound({ questionIndex: this.round.answers.length });
  }

  async saveResult() {
    const { result } = this.round;
    try {
      const results = [result, ...(await this.loadResults())].slice(0, MAXIMUM_RESULT_COUNT);
      await this.#userStorage.setJson(RESULTS_KEY, results);
      this.setState({ results, saveError: null });
    } catch (saveError) {
      this.setState({ saveError });
    }
  }

  endRound() {
    this.setState({ round: null });
  }

  #updateRound(changes) {
    this.setState({ round: { ...this.round, ...changes } });
  }

  /** Draws from the images that are on the phone, so that every question can be shown. */
  #createQuestions(settings) {
    const images = this.#catalogueStore.images.filter((image) =>
      this.#catalogueStore.isDownloaded(image),
    );
    return createQuestions(images, settings);
  }
}
