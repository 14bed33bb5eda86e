import type { Created } from '../../contract/common';
import type { NewNote } from '../../contract/notes';
import { getCyclicItem } from '../seededRandom';
import type { SampleClass, Simulation } from './simulation';
import { SAMPLE_NOTES, SAMPLE_POSTS } from './texts';

// The last students of each class get no notes, so that Insights has someone to show.
const OVERLOOKED_COUNT = 2;

export function sendSampleNote(
  simulation: Simulation,
  { classId }: SampleClass,
  senderName: string,
  recipientName: string,
  fields: Pick<NewNote, 'body'> & Partial<NewNote>,
): Promise<Created> {
  const body: NewNote = {
    classId,
    toId: simulation.getUser(recipientName).id,
    visibility: 'public',
    ...fields,
  };
  return simulation.getUser(senderName).call('POST /notes', { body });
}

/** Sends about `count` notes, mostly between the students listed first. */
export async function sendRandomNotes(
  simulation: Simulation,
  sampleClass: SampleClass,
  count: number,
): Promise<void> {
  const pickName = (names: string[]): string =>
    getCyclicItem(names, simulation.random() ** 1.5 * names.length);
  const firstTextIndex = simulation.random() * SAMPLE_NOTES.length;

  for (let index = 0; index < count; index += 1) {
    const senderName = pickName(sampleClass.studentNames);
    const recipientName = pickName(sampleClass.studentNames.slice(0, -OVERLOOKED_COUNT));
    if (senderName === recipientName) continue;
    await sendSampleNote(simulation, sampleClass, senderName, recipientName, {
      ...getCyclicItem(SAMPLE_NOTES, firstTextIndex + index),
      visibility: simulation.random() < 0.7 ? 'public' : 'private',
    });
  }
}

export function submitSamplePost(
  simulation: Simulation,
  { classId, studentNames }: SampleClass,
  index: number,
): Promise<Created> {
  const author = simulation.getUser(getCyclicItem(studentNames, index));
  return author.call('POST /posts', { body: { classId, ...getCyclicItem(SAMPLE_POSTS, index) } });
}
