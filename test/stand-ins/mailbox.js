import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export const openMailbox = async () => {
  const received = [];
  let isDown = false;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) =>
      done(
        isDown
          ? Object.assign(new Error('Try again later'), { responseCode: 451 })
          : undefined,
      ),
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then(({ subject, text, html }) => {
        received.unshift({
          to: envelope.rcptTo[0].address,
          subject,
          text,
          html: html || undefined,
        });
        done();
      }, done),
  });
  // A sender may vanish in mid-message.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const list = to =>
    received.filter(mail => !to || mail.to === to.trim().toLowerCase());
  return {
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    /** Newest first. */
    list,
    lastCode: to =>
      list(to)
        .map(mail => mail.text.match(/\b\d{6}\b/)?.[0])
        .find(Boolean),
    setDown: down => {
      isDown = down;
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
};
