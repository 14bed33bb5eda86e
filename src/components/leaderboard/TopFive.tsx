import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LeaderboardEntry } from '../../../contract/leaderboard';
import { FramedAvatar } from '../people/FramedAvatar';
import { openProfile } from '../people/ProfileLink';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { StatusMessage } from '../ui/StatusMessage';
import { Touchable } from '../ui/Touchable';
import { describeEntry, Podium, PODIUM_SIZE } from './Podium';

export function TopFive({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  const listedEntries = entries.filter(({ rank }) => rank === null || rank > PODIUM_SIZE);
  return (
    <>
      {listedEntries.length < entries.length ? (
        <Podium entries={entries} />
      ) : (
        <StatusMessage
          icon="trophy-outline"
          title="No points yet this term"
          message="The first note or homework starts the board."
        />
      )}
      {listedEntries.length > 0 && (
        <Card hasDividers>
          {listedEntries.map((entry) => (
            <Touchable
              key={entry.userId}
              aria-label={describeEntry(entry)}
              onPress={() => openProfile(entry.userId)}
            >
              <Row>
                <AppText variant="label" style={styles.rankNumber}>
                  {entry.rank ?? '–'}
                </AppText>
                <FramedAvatar person={entry} />
                <Row fills spreads wraps gap={4}>
                  <AppText variant="label">{entry.displayName}</AppText>
                  <AppText variant="label" style={styles.points}>
                    {entry.total} pts
                  </AppText>
                </Row>
              </Row>
            </Touchable>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rankNumber: { minWidth: 12, flexShrink: 0 },
  points: { marginLeft: 'auto' },
});
