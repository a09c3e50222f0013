import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { MailContent } from "../src/mail/mailer.ts";

export interface CaughtMail extends MailContent {
  recipient: string;
}

export interface MailCatcher {
  smtpUrl: string;
  findNewestMail(recipient: string): CaughtMail | undefined;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps each recipient's newest mail and delivers none. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const mailByRecipient = new Map<string, CaughtMail>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { recipient: address, subject, text, html: html || "" };
          mailByRecipient.set(address, mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    // A TCP listener's address is always an AddressInfo.
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    findNewestMail: (recipient) => mailByRecipient.get(recipient),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
