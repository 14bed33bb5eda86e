import type { NotificationKind } from '../../../contract/enums';
import type { IconName } from '../ui/Icon';

export const NOTIFICATION_STYLES: Record<
  NotificationKind,
  { icon: IconName; toggleLabel: string }
> = {
  note_received: { icon: 'mail-outline', toggleLabel: 'I get a note' },
  post_approved: { icon: 'bulb-outline', toggleLabel: 'My tip is approved' },
  homework_paid: { icon: 'school-outline', toggleLabel: 'Homework earns me points' },
  report_resolved: { icon: 'shield-checkmark-outline', toggleLabel: 'A report is resolved' },
};
