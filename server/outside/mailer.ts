import nodemailer from 'nodemailer';

import type { Settings } from '../settings';

const LOOPBACK_HOST = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;
const SMTP_TIMEOUT_MS = 20_000;

export type MailMessage = { to: string; subject: string; text: string };

export type Mailer = {
  send(message: MailMessage): Promise<void>;
};

/** Returns undefined when SMTP_URL is not set. */
export function createSmtpMailer(settings: Settings): Mailer | undefined {
  if (!settings.SMTP_URL) return undefined;

  const transport = nodemailer.createTransport(buildTransportUrl(settings.SMTP_URL));
  const from = settings.MAIL_FROM ?? `Upnod <upnod@${settings.SCHOOL_DOMAINS[0]}>`;
  return {
    send: async ({ to, subject, text }) => {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}

/** Without `requireTLS`, nodemailer sends the password in clear if STARTTLS is not offered. */
export function buildTransportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOST.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return url.toString();
}
