import type { ReactNode } from 'react';

import { REPORT_COPY_RETENTION_DAYS } from '../contract/limits';
import { WORDING } from '../contract/wording';
import { ArticleScreen, type ArticleSection } from '../src/components/ui/ArticleScreen';
import { WriteButton } from '../src/components/ui/Button';
import { ConfirmButton } from '../src/components/ui/ConfirmButton';
import { useDeleteAccount, useDownloadAccountData } from '../src/hooks/useAccount';

const SECTIONS: ArticleSection[] = [
  {
    title: 'What goes',
    entries: [
      {
        icon: 'trash-outline',
        heading: 'Your account and everything in it',
        text: 'Your profile, the notes you sent and received, your posts, classes, coins, items and notifications. You leave every leaderboard.',
      },
    ],
  },
  {
    title: 'What stays',
    entries: [
      {
        icon: 'stats-chart-outline',
        heading: 'Points, without your name',
        text: `Your teacher's records keep the numbers, and any award reads “${WORDING.formerStudent}”. Classmates keep their points.`,
      },
      {
        icon: 'shield-checkmark-outline',
        heading: 'Safety records',
        text: `Open reports about you, a suspension and other people's blocks still apply if you sign up again. A report's copy is kept until ${REPORT_COPY_RETENTION_DAYS} days after its decision.`,
      },
    ],
  },
];

export default function DeleteAccountRoute(): ReactNode {
  const download = useDownloadAccountData();
  return (
    <ArticleScreen title="Delete account" sections={SECTIONS}>
      <WriteButton
        label="Download my data"
        icon="download-outline"
        variant="neutral"
        isBusy={download.isPending}
        onPress={download.mutate}
      />
      <ConfirmButton
        label="Delete my account"
        variant="danger"
        isCompact={false}
        title="Delete your account?"
        message="This can't be undone."
        confirmLabel="Delete for good"
        write={useDeleteAccount()}
        input={undefined}
      />
    </ArticleScreen>
  );
}
