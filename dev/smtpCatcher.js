import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const parseMail = async (stream, session) => {
  const { subject, text, html, headerLines } = await simpleParser(stream);
  return {
    to: session.envelope.rcptTo[0].address,
    subject,
    text,
    html,
    headers: Object.fromEntries(headerLines.map(({ key, line }) => [key, line])),
  };
};

/** Starts an SMTP server on loopback that collects every mail in `mails`. */
export const startSmtpCatcher = async ({ port = 0, onMail } = {}) => {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      parseMail(stream, session).then((mail) => {
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  // A killed client resets its connection, which must not end the catcher's process.
  server.on('error', (error) => console.warn(`SMTP catcher: ${error.message}`));
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
};

/** Returns the six digits in the newest mail to `email`. */
export const findSignInCode = (mails, email) =>
  mails.findLast((mail) => mail.to === email)?.text.match(/\b\d{6}\b/)?.[0];
