import { createTransport } from "nodemailer";

/** Below the app's request timeout, so that the user sees the server's message. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
