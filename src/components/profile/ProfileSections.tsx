import type { ReactNode } from 'react';

import type { PointReason } from '../../../contract/points';
import type { PointEvent, Profile } from '../../../contract/profiles';
import { formatDay } from '../../format/dates';
import { capitalizeWord } from '../../format/names';
import type { AccentTone } from '../../theme/colors';
import { PausableGif } from '../shop/PausableGif';
import { StrengthsCard } from '../strengths/StrengthsCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

const REASON_LABELS: Record<PointReason, string> = {
  homework_on_time: 'Homework on time',
  note_exchange: 'Note exchanged',
  post_approved: 'Tip or question approved',
  report_upheld: 'Report upheld',
  adjustment: 'Points taken back',
};

type Props = { profile: Profile };

/** The interests, GIFs and recent points of a profile. */
export function ProfileSections({ profile }: Props): ReactNode {
  return (
    <>
      <AboutCard profile={profile} />
      <StrengthsCard strengths={profile.ownerDetails?.strengths ?? []} />
      {profile.gifs.length > 0 && (
        <Card title="GIFs">
          <Row wraps gap={8}>
            {profile.gifs.map((gif) => (
              <PausableGif key={gif.id} gif={gif} size={96} />
            ))}
          </Row>
        </Card>
      )}
      <Card title="Recent activity" hasDividers>
        {profile.events.length === 0 && (
          <AppText tone="quiet">Points for notes, tips and homework show up here.</AppText>
        )}
        {profile.events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Card>
    </>
  );
}

function AboutCard({
  profile: { interests, activities, music, goals, ownerDetails },
}: Props): ReactNode {
  const isEmpty = [interests, activities, music, goals].every((field) => field.length === 0);
  return (
    <Card>
      {isEmpty && (
        <ListRow
          icon="sparkles-outline"
          title="Nothing shared yet"
          subtitle={
            ownerDetails
              ? 'Tap Edit to add your interests, music and goals.'
              : 'Why not ask what they are into?'
          }
        />
      )}
      <TagList label="Interests" tags={interests} tone="link" />
      <TagList label="Activities" tags={activities} tone="success" />
      {music !== '' && <ListRow icon="musical-notes-outline" title="Music" subtitle={music} />}
      {goals !== '' && <ListRow icon="flag-outline" title="Goals" subtitle={goals} />}
    </Card>
  );
}

function TagList({
  label,
  tags,
  tone,
}: {
  label: string;
  tags: string[];
  tone: AccentTone;
}): ReactNode {
  if (tags.length === 0) return null;
  return (
    <Column gap={6}>
      <AppText variant="smallLabel" tone="quiet">
        {label}
      </AppText>
      <Row wraps gap={8}>
        {tags.map((tag, index) => (
          <Tag key={index} label={tag} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

function EventRow({
  event: { reason, type, amount, createdAt },
}: {
  event: PointEvent;
}): ReactNode {
  const label = `${amount > 0 ? '+' : '−'}${Math.abs(amount)} ${capitalizeWord(type)}`;
  return (
    <ListRow
      title={REASON_LABELS[reason]}
      subtitle={formatDay(createdAt)}
      trailing={<Tag label={label} tone={type === 'kudos' ? 'success' : 'danger'} />}
    />
  );
}
