import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const REFUSED_DOMAIN = 'refused.example';

/** Starts a local SMTP server that keeps what it receives and refuses `REFUSED_DOMAIN`. */
export async function startMailbox() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, done) =>
      done(address.endsWith(REFUSED_DOMAIN) ? new Error('Unknown recipient') : null),
    onData: async (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  smtpServer.listen(0, '127.0.0.1');
  await once(smtpServer.server, 'listening');

  const listMessages = (email) => messages.filter(({ recipients }) => recipients.includes(email));
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    listMessages,
    getLatestCode: (email) =>
      listMessages(email)
        .at(-1)
        .text.match(/\?code=(\S+)/)[1],
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
