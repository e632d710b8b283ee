// The browser tests use this too, so it knows nothing of the test runner.
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const smtpError = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });

/**
 * A mail server on loopback. A test can set `down`, and `onRecipient` and `onMail`, which may wait, or throw an
 * `smtpError`. `asked` has every recipient that it was offered.
 */
export async function startSmtp() {
  const smtp = { received: [], asked: [], down: false, onRecipient: (_address) => {}, onMail: (_mail) => {} };
  const answer = (done, step) => void step().then(() => done(), done);
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(smtp.down ? smtpError(421, 'Closed for repairs') : undefined),
    onRcptTo: ({ address }, _session, done) =>
      answer(done, async () => {
        smtp.asked.push(address);
        await smtp.onRecipient(address);
      }),
    onData: (stream, { envelope }, done) =>
      answer(done, async () => {
        const mail = { ...(await simpleParser(stream)), to: envelope.rcptTo.map(({ address }) => address).join() };
        await smtp.onMail(mail);
        smtp.received.push(mail);
      }),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(smtp, {
    env: { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'lots@example.com' },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
