import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ClassroomSource, Submission } from '../../server/outside/classroomSource';

const SUBMISSIONS_FILE = path.join(__dirname, 'submissions.json');

/** Reads `submissions.json` on every call, so an edit to it shows in the next sync. */
export const jsonClassroomSource: ClassroomSource = {
  async listSubmissions(courseId) {
    const courses: Record<string, Submission[]> = JSON.parse(
      await readFile(SUBMISSIONS_FILE, 'utf8'),
    );
    const submissions = courses[courseId];
    if (!submissions) throw new Error(`Course "${courseId}" is not in ${SUBMISSIONS_FILE}.`);
    return submissions;
  },
};
