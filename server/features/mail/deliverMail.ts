import type { ServerContext } from '../../context';
import type { Mailer, MailMessage } from '../../outside/mailer';

/** Sends messages, records the outcome for the admin's home, and throws if none was accepted. */
export async function deliverMail(
  context: ServerContext,
  mailer: Mailer,
  schoolId: string,
  messages: MailMessage[],
): Promise<void> {
  const results = await Promise.allSettled(messages.map(async (message) => mailer.send(message)));
  const failures = results.filter((result) => result.status === 'rejected');

  await context.models.School.update(
    { isMailFailing: failures.length > 0 },
    { where: { id: schoolId } },
  );
  // Retrying after a partial failure would send the other recipients a duplicate.
  if (failures[0] && failures.length === messages.length) throw failures[0].reason;
}
