import type { Account } from '../../contract/accounts';
import type { ClassSummary } from '../../contract/classes';
import type { Person } from '../../contract/common';
import type { Role } from '../../contract/enums';
import type { ReportCase } from '../../contract/moderation';
import type { InboxNote } from '../../contract/notes';
import type { Post } from '../../contract/posts';
import type { Profile } from '../../contract/profiles';
import type { ShopItem } from '../../contract/shop';

export const TIME = '2027-01-07T12:00:00.000Z';
export const RECORD_ID = '00000000-0000-4000-8000-000000000001';

const CLASS = { classId: '00000000-0000-4000-8000-0000000000c1', className: 'Biology 9B' };
const BALANCE = { kudos: 69, props: 15, total: 84, spent: 20, coins: 64 };
const PICTURES = { avatarUrl: '/art/default/0.webp', frameUrl: '/art/frame/mint.webp' };

export const MAYA: Person = {
  ...PICTURES,
  userId: '00000000-0000-4000-8000-0000000000a1',
  displayName: 'Maya Okafor',
};
export const THEO: Person = {
  ...PICTURES,
  userId: '00000000-0000-4000-8000-0000000000a2',
  displayName: 'Theo Brandt',
};
export const TERM = {
  id: RECORD_ID,
  name: 'Spring term',
  startDate: '2027-01-04',
  endDate: '2027-03-26',
};
export const GIF = {
  id: RECORD_ID,
  name: 'Big heart',
  imageUrl: '/art/gif/big-heart.gif',
  stillUrl: '/art/gif/big-heart.webp',
};

export const SHOP_ITEM: ShopItem = {
  ...GIF,
  kind: 'avatar',
  name: 'Top knots',
  price: 5,
  isActive: true,
  owned: true,
  isWorn: true,
};

export const CLASS_SUMMARY: ClassSummary = {
  id: CLASS.classId,
  name: CLASS.className,
  code: 'K7QM4X',
  joinUrl: 'https://upnod.test/join?code=K7QM4X',
  isArchived: false,
  studentCount: 2,
  teachers: [],
};

export const PUBLIC_NOTE: InboxNote = {
  ...CLASS,
  id: RECORD_ID,
  from: THEO,
  to: MAYA,
  body: 'A public note',
  visibility: 'public',
  strength: 'kind',
  gif: GIF,
  isOnDisplay: true,
  readAt: TIME,
  createdAt: TIME,
};

export const PRIVATE_NOTE: InboxNote = {
  ...PUBLIC_NOTE,
  body: 'A private note',
  visibility: 'private',
  isOnDisplay: false,
};

export const POST: Post = {
  ...CLASS,
  id: RECORD_ID,
  author: THEO,
  kind: 'tip',
  title: 'Use flashcards',
  body: 'Ten minutes a day beats one long night.',
  status: 'pending',
  createdAt: TIME,
};

export const PROFILE: Profile = {
  ...MAYA,
  zodiac: 'libra',
  mbti: 'ENFP',
  interests: ['Space'],
  activities: ['Volleyball'],
  music: 'Lo-fi',
  goals: 'A saved goal',
  avatarItemId: null,
  frameItemId: null,
  defaultAvatarUrl: MAYA.avatarUrl,
  balance: BALANCE,
  rank: 2,
  events: [{ id: '1', type: 'kudos', amount: 10, reason: 'homework_on_time', createdAt: TIME }],
  gifs: [GIF],
  ownerDetails: { isTextHidden: false, strengths: [{ strength: 'kind', count: 1 }] },
};

export const REPORT_CASE: ReportCase = {
  ...CLASS,
  id: RECORD_ID,
  targetType: 'note',
  targetId: RECORD_ID,
  createdAt: TIME,
  author: THEO,
  authorUpheldCount: 0,
  recipientName: MAYA.displayName,
  isHidden: false,
  reporterCount: 1,
  reports: [
    {
      id: RECORD_ID,
      reporterName: MAYA.displayName,
      reporterDismissedCount: 0,
      reason: 'spam',
      text: null,
    },
  ],
  copies: [{ kind: 'public_note', authorName: THEO.displayName, body: PUBLIC_NOTE.body }],
  decision: null,
};

export function buildAccount(role: Role): Account {
  return {
    user: {
      ...PICTURES,
      id: MAYA.userId,
      displayName: MAYA.displayName,
      email: 'maya@school.example',
      role,
      isAgeVerified: true,
      canCreateSchool: false,
      suspension: null,
      mutedNotifications: [],
    },
    school: { id: RECORD_ID, name: 'Test School', timeZone: 'UTC', safeguardingContact: '' },
    term: TERM,
    balance: BALANCE,
    classes: [{ id: CLASS.classId, name: CLASS.className, status: 'active', joinRequestCount: 0 }],
    counts: { unreadNotes: 0, unreadNotifications: 0, pendingPosts: 0, openCases: 0 },
  };
}
