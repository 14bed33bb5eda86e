import type { Strength } from '../../../contract/enums';

export const STRENGTH_DETAILS: Record<Strength, { label: string; starter: string }> = {
  helpful: { label: 'Helpful', starter: 'You really helped me when ' },
  kind: { label: 'Kind', starter: 'It was kind of you to ' },
  brave: { label: 'Brave', starter: 'It took courage to ' },
  creative: { label: 'Creative', starter: 'I loved your idea of ' },
  hard_working: { label: 'Hard-working', starter: 'I noticed how hard you worked on ' },
  team_player: { label: 'Team player', starter: 'Our group was better because you ' },
};
