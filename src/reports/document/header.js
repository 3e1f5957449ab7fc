import { html } from './html';

function renderLetterhead({ assessor }, { t, describeAssessor }) {
  return html`<header class="row letterhead">
    <div>
      <p class="name">${assessor.organisation || assessor.name}</p>
      <p class="muted">${describeAssessor(assessor)}</p>
    </div>
    <p class="kind label">${t('report.documentTitle')}</p>
  </header>`;
}

function renderFact({ label, value, isLong }) {
  return html`<div class="${isLong && 'flexible'}">
    <dt class="label">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderHeader(report, text) {
  const { session, farm } = report;
  const { t } = text;
  const draftNotice = html`<p class="notice">
    <strong>${t('domain.status.draft')}.</strong> ${t('report.draftNotice')}
  </p>`;
  return html`${renderLetterhead(report, text)}
    <section>
      <h1>${session.farmName}</h1>
      <p class="muted">${farm.location}</p>
      <dl class="row facts">${text.listFacts(report).map(renderFact)}</dl>
      ${session.status === 'draft' && draftNotice}
    </section>`;
}
