import type { ReactNode } from 'react';

import { REPORT_COPY_RETENTION_DAYS } from '../contract/limits';
import { ArticleScreen, type ArticleSection } from '../src/components/ui/ArticleScreen';

// This page is readable before the age check, so it must not state the age limit.
const SECTIONS: ArticleSection[] = [
  {
    title: 'What Upnod keeps',
    entries: [
      {
        icon: 'business-outline',
        heading: 'Your school runs it',
        text: "Your data is on your school's own server. There are no ads and no trackers, and nothing is sold.",
      },
      {
        icon: 'person-outline',
        heading: 'About you',
        text: 'Your name and school e-mail address from Google, your birth year, what you write, your points, what you buy, and which homework was on time.',
      },
      {
        icon: 'calendar-outline',
        heading: "If you can't join yet",
        text: 'It keeps only a scrambled code for your account, and the day that you can come back.',
      },
    ],
  },
  {
    title: 'Who sees what',
    entries: [
      {
        icon: 'people-outline',
        heading: 'Classmates',
        text: 'Your name, profile, points, rank, public notes and approved posts. Never your e-mail address or birth year.',
      },
      {
        icon: 'easel-outline',
        heading: 'Teachers and admins',
        text: 'The same, plus your e-mail address and your posts that wait for approval. They can export names and points.',
      },
      {
        icon: 'lock-closed-outline',
        heading: 'Private notes',
        text: 'Upnod shows a private note only to its sender and its recipient. If the recipient reports it, moderators see that one note.',
      },
      {
        icon: 'flag-outline',
        heading: 'Reports',
        text: `Moderators see who reported what. The author is never told who it was. The copy is erased ${REPORT_COPY_RETENTION_DAYS} days after the decision.`,
      },
    ],
  },
  {
    title: 'Your choices',
    entries: [
      {
        icon: 'download-outline',
        heading: 'Download or delete',
        text: "Both are in Settings, at any time. For anything else, ask your school's office.",
      },
      {
        icon: 'log-out-outline',
        heading: 'Shared devices',
        text: 'Signing out removes your data from the device.',
      },
    ],
  },
];

export default function PrivacyRoute(): ReactNode {
  return <ArticleScreen title="Privacy" sections={SECTIONS} />;
}
