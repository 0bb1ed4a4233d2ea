import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** The mail interface: `send({ to, subject, text })` and `close()`. Mail is plain text, so markup stays text. */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({
        from: mailFrom,
        to: { address: to },
        subject,
        text,
      }),
    close: () => transport.close(),
  };
};

/** Whether the mail server refused the address for good, so that sending again is no use. */
export const isUndeliverable = error =>
  error.command === 'RCPT TO' && error.responseCode >= 500;
