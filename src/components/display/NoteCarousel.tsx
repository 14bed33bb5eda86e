import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Note } from '../../../contract/notes';
import { useReducedMotion } from '../../device/motion';
import { formatFirstName } from '../../format/names';
import { FramedAvatar } from '../people/FramedAvatar';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ProjectedText, useProjectorScale } from './ProjectedText';

const NOTE_DURATION_MS = 12_000;
const MAX_LENGTH_FOR_LARGE_TEXT = 160;

/** Shows the picked notes one at a time. */
export function NoteCarousel({ notes }: { notes: Note[] }): ReactNode {
  const scale = useProjectorScale();
  const [step, setStep] = useState(0);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const index = step % Math.max(1, notes.length);
  const note = notes[index];

  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(() => setStep(step + 1), NOTE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [step, isPaused]);

  return (
    <Card style={[styles.panel, { padding: 20 * scale, gap: 12 * scale }]}>
      {note ? (
        <>
          <Row gap={8 * scale}>
            <FramedAvatar person={note.to} size={48 * scale} />
            <ProjectedText variant="heading" tone="link">
              {formatFirstName(note.from.displayName)} to {formatFirstName(note.to.displayName)}
            </ProjectedText>
          </Row>
          <ProjectedText variant={note.body.length > MAX_LENGTH_FOR_LARGE_TEXT ? 'label' : 'title'}>
            {note.body}
          </ProjectedText>
        </>
      ) : (
        <>
          <ProjectedText variant="title">Who helped you this week?</ProjectedText>
          <ProjectedText tone="quiet">
            Public notes that your teacher picks from the feed appear here.
          </ProjectedText>
        </>
      )}
      {notes.length > 1 && (
        <Row>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Play notes' : 'Pause notes'}
            onPress={() => setIsPaused(!isPaused)}
          />
          <IconButton icon="chevron-forward" label="Next note" onPress={() => setStep(step + 1)} />
          <Hint>
            {index + 1} of {notes.length}
          </Hint>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center' },
});
