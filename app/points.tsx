import type { ReactNode } from 'react';

import { LEADERBOARD_SIZE } from '../contract/limits';
import { PAID_NOTES_PER_DAY, POINT_VALUES, REPEAT_NOTE_HOURS } from '../contract/points';
import { ArticleScreen, type ArticleSection } from '../src/components/ui/ArticleScreen';

const SECTIONS: ArticleSection[] = [
  {
    title: 'Kudos',
    entries: [
      {
        icon: 'school-outline',
        heading: `Homework on time: +${POINT_VALUES.homeworkOnTime}`,
        text: 'Once for each assignment.',
      },
      {
        icon: 'paper-plane-outline',
        heading: `Send a note: +${POINT_VALUES.noteSent}`,
        text: `For your first ${PAID_NOTES_PER_DAY} notes each day. Another note to the same person within ${REPEAT_NOTE_HOURS} hours earns nothing for either of you.`,
      },
      {
        icon: 'mail-outline',
        heading: `Get a note: +${POINT_VALUES.noteReceived}`,
        text: 'Public or private, it counts the same.',
      },
    ],
  },
  {
    title: 'Props',
    entries: [
      {
        icon: 'bulb-outline',
        heading: `Tip or question approved: +${POINT_VALUES.postApproved}`,
        text: 'Your teacher checks that it is your own.',
      },
      {
        icon: 'shield-checkmark-outline',
        heading: `Report upheld: +${POINT_VALUES.reportUpheld}`,
        text: 'For the first person to report something that a moderator then hides. Its author loses the points it earned.',
      },
    ],
  },
  {
    title: 'Coins and ranks',
    entries: [
      {
        icon: 'bag-handle-outline',
        heading: 'Every point is also a coin',
        text: 'Points from all your classes add up in the Shop. Spending never lowers your total or your rank.',
      },
      {
        icon: 'trophy-outline',
        heading: `Each class shows its top ${LEADERBOARD_SIZE}`,
        text: 'It counts the points you earned in that class this term. In a tie, whoever got there first is ahead.',
      },
      {
        icon: 'refresh-outline',
        heading: 'Each term starts fresh',
        text: 'Points and coins go back to zero. Everything you bought stays yours.',
      },
    ],
  },
];

export default function PointsRoute(): ReactNode {
  return <ArticleScreen title="How points work" sections={SECTIONS} />;
}
