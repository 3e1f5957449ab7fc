import nodemailer from 'nodemailer';
import { ApiError } from '../errors.js';

// Well below the app's 20 s request timeout, so that the user learns that nothing was sent.
const TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 10_000,
};

function convertSmtpError(cause) {
  const isRecipientRejected = cause.command === 'RCPT TO' && cause.responseCode >= 500;
  throw new ApiError(isRecipientRejected ? 'recipient_rejected' : 'mail_unavailable', { cause });
}

export function createMailer({ smtpUrl, mailFrom }) {
  // With a URL, nodemailer takes its options from the query string.
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });

  return {
    async checkConnection() {
      await transport.verify().catch(convertSmtpError);
    },

    async sendMessage(address, { subject, text, html }) {
      await transport.sendMail({ to: { address }, subject, text, html }).catch(convertSmtpError);
    },
  };
}
