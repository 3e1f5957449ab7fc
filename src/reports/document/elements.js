import { html } from './html';

export function renderHeading(title, note) {
  return html`<div class="row heading">
    <h2>${title}</h2>
    <p class="muted small">${note}</p>
  </div>`;
}

export function renderNote(note) {
  return note && html`<p class="note">${note}</p>`;
}
