import type { ReactNode } from 'react';

import { AUTO_HIDE_REPORT_COUNT, SUSPENSION_DAYS } from '../contract/limits';
import { SafeguardingContact } from '../src/components/safety/SafeguardingContact';
import { ArticleScreen, type ArticleSection } from '../src/components/ui/ArticleScreen';
import { Card } from '../src/components/ui/Card';

const SECTIONS: ArticleSection[] = [
  {
    title: 'How we use Upnod',
    entries: [
      {
        icon: 'heart-outline',
        heading: 'Mean it',
        text: 'Thank people for real things. No sarcasm, teasing, threats or ganging up, in public or in private.',
      },
      {
        icon: 'school-outline',
        heading: 'Keep it fit for class',
        text: 'Nothing hateful, sexual or violent. No spam or adverts.',
      },
      {
        icon: 'create-outline',
        heading: 'Use your own words',
        text: "Don't copy tips, and don't share test answers.",
      },
      {
        icon: 'lock-closed-outline',
        heading: 'Keep private things private',
        text: "No addresses, phone numbers, passwords or other people's secrets.",
      },
    ],
  },
  {
    title: 'If something is wrong',
    entries: [
      {
        icon: 'flag-outline',
        heading: 'Report it',
        text: `An adult at your school reads every report. Anything with ${AUTO_HIDE_REPORT_COUNT} reports is hidden until they have.`,
      },
      {
        icon: 'hand-left-outline',
        heading: 'Make it stop',
        text: 'You can block a classmate, and take any note to you off the feed. You never need a reason.',
      },
      {
        icon: 'shield-checkmark-outline',
        heading: 'What moderators do',
        text: `They hide what breaks these rules, take back its points, and can suspend its author for up to ${SUSPENSION_DAYS.max} days.`,
      },
    ],
  },
];

export default function ClassRulesRoute(): ReactNode {
  return (
    <ArticleScreen title="Class rules" sections={SECTIONS}>
      <Card>
        <SafeguardingContact />
      </Card>
    </ArticleScreen>
  );
}
