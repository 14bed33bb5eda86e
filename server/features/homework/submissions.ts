import * as z from 'zod';

import { isStorableText, normalizeEmail } from '../../../contract/text';
import { computeHash } from '../../hash';
import type { HandIn } from './payHomework';

const PAYING_STATES = ['TURNED_IN', 'RETURNED'];
// Undated work always counts, and is paid after dated work.
const UNDATED_TIME = Number.MAX_SAFE_INTEGER;

const submissionSchema = z.object({
  assignmentId: z.string().min(1),
  email: z.string().max(320).includes('@').refine(isStorableText).overwrite(normalizeEmail),
  state: z.string().trim().toUpperCase(),
  late: z.boolean().nullish(),
  submittedAt: z.union([z.iso.datetime({ offset: true }), z.iso.date()]).nullish(),
});

export type SortedSubmissions = {
  /** In hand-in order. */
  handIns: HandIn[];
  unmatchedEmails: string[];
  malformedCount: number;
};

type Criteria = { courseId: string; userIdsByEmail: ReadonlyMap<string, string>; countsFrom: Date };

/** Validates the rows from a ClassroomSource, and selects those that earn Kudos. */
export function sortSubmissions(
  rows: unknown[],
  { courseId, userIdsByEmail, countsFrom }: Criteria,
): SortedSubmissions {
  const handIns: (HandIn & { time: number })[] = [];
  const unmatchedEmails = new Set<string>();
  let malformedCount = 0;

  for (const row of rows) {
    const submission = submissionSchema.safeParse(row).data;
    if (!submission) {
      malformedCount += 1;
      continue;
    }

    const { assignmentId, email, state, late, submittedAt } = submission;
    const userId = userIdsByEmail.get(email);
    const time = submittedAt ? Date.parse(submittedAt) : UNDATED_TIME;
    if (!userId) unmatchedEmails.add(email);
    else if (PAYING_STATES.includes(state) && !late && time >= countsFrom.getTime()) {
      handIns.push({
        userId,
        time,
        sourceId: computeHash(JSON.stringify([courseId, assignmentId])),
      });
    }
  }
  return {
    handIns: handIns.sort((a, b) => a.time - b.time),
    unmatchedEmails: [...unmatchedEmails],
    malformedCount,
  };
}
