import type { ServerContext } from '../context';
import { enqueueOverdueSyncs, runScheduledSync } from '../features/homework/scheduledSync';
import { sendAppointmentMail } from '../features/mail/sendAppointmentMail';
import { enqueueDueCaseMail, sendCaseMail } from '../features/mail/sendCaseMail';
import { deleteExpiredRows } from './deleteExpiredRows';

export async function startWorkers(context: ServerContext): Promise<void> {
  const { jobs } = context;
  // pg-boss skips the ticks missed during downtime, so each start adds one.
  await jobs.enqueue('tick', {});
  await jobs.addWorker('tick', () => runTick(context));
  await jobs.addWorker('homework-sync', (job) => runScheduledSync(context, job.classId));
  await jobs.addWorker('case-mail', (job) => sendCaseMail(context, job.schoolId));
  await jobs.addWorker('appointment-mail', (job) => sendAppointmentMail(context, job.appointeeId));
}

/** Runs every minute, on one server, and starts whatever has become due. */
async function runTick(context: ServerContext): Promise<void> {
  await enqueueOverdueSyncs(context);
  await enqueueDueCaseMail(context);
  await deleteExpiredRows(context);
}
