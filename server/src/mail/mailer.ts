import nodemailer from "nodemailer";
import type { Config } from "../config.ts";

// Shorter than the app's 10 s request timeout, so that the app receives the cause.
const SMTP_TIMEOUT_MS = 8000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Pick<Config, "smtpUrl" | "mailFrom">): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      await transport.sendMail({
        from: { name: "Coverlight", address: mailFrom },
        to: recipient,
        ...content,
      });
    },
  };
}
