import nodemailer from 'nodemailer';

// Well below the app's request timeout, so that the app receives the 503.
const SMTP_TIMEOUT_MS = 5000;

export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: 2 * SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    sendMail: ({ to, subject, text, headers }) =>
      transport.sendMail({ to: { address: to }, subject, text, headers }),
  };
};
