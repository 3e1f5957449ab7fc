import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const APP_LINK = /pluckscore:\/\/[^\s<>"]+/;

function toMessage(mail, id) {
  const link = mail.text.match(APP_LINK)?.[0] ?? null;
  return {
    id,
    to: mail.to.value[0].address,
    subject: mail.subject,
    text: mail.text,
    html: mail.html,
    link,
    code: link && new URL(link).searchParams.get('code'),
  };
}

/**
 * Starts an SMTP server on the loopback interface that keeps what it receives in `messages`.
 * A message is stored before its sender gets the reply.
 */
export async function startMailbox() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, reply) {
      simpleParser(stream)
        .then((mail) => void messages.push(toMessage(mail, messages.length + 1)))
        .then(reply, reply);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the mailbox.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    findLatestMessage: (address) => messages.findLast((message) => message.to === address),
    clear: () => void messages.splice(0),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
