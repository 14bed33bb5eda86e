import { useState, type ReactNode } from 'react';

import type { CaseAction } from '../../../contract/enums';
import { SUSPENSION_DAYS } from '../../../contract/limits';
import { useResolveCase } from '../../hooks/useModeration';
import { WriteButton } from '../ui/Button';
import { Confirmation } from '../ui/Confirmation';
import { DaySlider } from '../ui/DaySlider';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

const DEFAULT_SUSPENSION_DAYS = 3;

const PROMPTS: Record<CaseAction, { title: string; message: string; confirmLabel: string }> = {
  hide: {
    title: 'Hide this?',
    message:
      'It is hidden for good and its author loses the points it earned. The first reporter earns Props.',
    confirmLabel: 'Hide it',
  },
  dismiss: {
    title: 'Dismiss this case?',
    message: 'It stays visible, or becomes visible again. The reporters are told.',
    confirmLabel: 'Dismiss the case',
  },
  suspend: {
    title: 'Suspend the author?',
    message:
      'This also hides the content. While suspended they can read, but not post, send or buy.',
    confirmLabel: 'Hide and suspend',
  },
};

/** A decision is final, so each one is confirmed. */
export function CaseActions({ caseId }: { caseId: string }): ReactNode {
  const resolution = useResolveCase(caseId);
  const [action, setAction] = useState<CaseAction | null>(null);
  const [days, setDays] = useState(DEFAULT_SUSPENSION_DAYS);
  const closeSheet = (): void => setAction(null);

  return (
    <Row wraps gap={8}>
      <WriteButton label="Hide" isCompact onPress={() => setAction('hide')} />
      <WriteButton
        label="Dismiss"
        variant="neutral"
        isCompact
        onPress={() => setAction('dismiss')}
      />
      <WriteButton
        label="Suspend user"
        variant="danger"
        isCompact
        onPress={() => setAction('suspend')}
      />
      {action && (
        <Sheet title={PROMPTS[action].title} onClose={closeSheet}>
          {action === 'suspend' && (
            <DaySlider
              label="Suspension length"
              {...SUSPENSION_DAYS}
              value={days}
              onChange={setDays}
            />
          )}
          <Confirmation
            {...PROMPTS[action]}
            isDestructive={action === 'suspend'}
            write={resolution}
            onConfirm={() =>
              resolution.mutate(action === 'suspend' ? { action, days } : { action })
            }
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </Row>
  );
}
