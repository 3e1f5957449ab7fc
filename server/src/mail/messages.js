import escapeHtml from 'escape-html';
import { TRANSLATIONS } from './translations.js';

const DEFAULT_LANGUAGE = 'en';

export function selectLanguage(request) {
  return request.acceptsLanguages(Object.keys(TRANSLATIONS)) || DEFAULT_LANGUAGE;
}

function renderHtml({ language, texts, link, code }) {
  return `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:#F4F6F5;color:#12211F;font:16px/1.5 system-ui,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto;padding:24px;background:#FFFFFF;border:1px solid #DCE3E1;border-radius:16px">
<p style="margin-top:0;font-size:20px;font-weight:bold;color:#0B5C55">PluckScore</p>
<p>${escapeHtml(texts.introduction)}</p>
<p><a href="${link}" style="display:inline-block;padding:12px 20px;border-radius:12px;background:#0B5C55;color:#FFFFFF;font-weight:bold;text-decoration:none">${escapeHtml(texts.action)}</a></p>
<p>${escapeHtml(texts.codeInstruction)}</p>
<p style="font:bold 24px monospace;letter-spacing:2px">${code}</p>
<p style="margin-bottom:0;font-size:13px;color:#52625F">${escapeHtml(texts.footer)}</p>
</div>
</body>
</html>`;
}

function buildMessage({ language, texts, linkPath, code }) {
  const link = `pluckscore://${linkPath}?code=${code}`;
  const paragraphs = [
    texts.introduction,
    `${texts.action}: ${link}`,
    `${texts.codeInstruction}\n${code}`,
    texts.footer,
  ];
  return {
    subject: texts.subject,
    text: paragraphs.join('\n\n'),
    html: renderHtml({ language, texts, link, code }),
  };
}

export function buildInviteMessage(language, { code, ...values }) {
  const texts = TRANSLATIONS[language].invite(values);
  return buildMessage({ language, texts, linkPath: 'join', code });
}

export function buildPasswordResetMessage(language, { code, ...values }) {
  const texts = TRANSLATIONS[language].passwordReset(values);
  return buildMessage({ language, texts, linkPath: 'reset-password', code });
}
