import type { Mailer } from '../server/outside/mailer';

/** Prints each message to the terminal instead of sending it. */
export const consoleMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
};
