import { joinDetails } from './elements';
import { html } from './html';

function renderLetterhead({ assessor }, { t }) {
  const { name, organisation, email } = assessor;
  return html`<header class="row letterhead">
    <div>
      <p class="name">${organisation || name}</p>
      <p class="muted">${joinDetails([name && t('report.assessedBy', { name }), email])}</p>
    </div>
    <p class="kind label">${t('report.documentTitle')}</p>
  </header>`;
}

function renderFact({ label, value, isFlexible }) {
  return html`<div class="${isFlexible && 'flexible'}">
    <dt class="label">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderFacts({ session, lungMethods }, { t, formatDate, formatNumber }) {
  const methodNames = lungMethods.map((method) => t(`domain.lungMethod.${method}`));
  const facts = [
    { label: t('domain.batchId'), value: session.batchId, isFlexible: true },
    { label: t('domain.date'), value: formatDate(session.date) },
    { label: t('domain.contextLabel'), value: t(`domain.context.${session.context}`) },
    { label: t('report.pigs'), value: formatNumber(session.pigCount) },
    { label: t('domain.lungMethodLabel'), value: methodNames.join('; '), isFlexible: true },
  ];
  return html`<dl class="row facts">${facts.filter(({ value }) => value).map(renderFact)}</dl>`;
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
      <p class="muted">${farm?.location}</p>
      ${renderFacts(report, text)} ${session.status === 'draft' && draftNotice}
    </section>`;
}
