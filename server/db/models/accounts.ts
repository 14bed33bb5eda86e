import { DataTypes, type Sequelize } from 'sequelize';

import type {
  MbtiCode,
  NotificationKind,
  ReportReason,
  Role,
  ZodiacSign,
} from '../../../contract/enums';
import { createIdColumn, createKeyColumn, type Table } from './columns';

const { ARRAY, BOOLEAN, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export type UserRow = {
  id: string;
  googleSub: string;
  subjectHash: string;
  email: string;
  displayName: string;
  birthYear: number | null;
  role: Role;
  schoolId: string | null;
  suspendedUntil: Date | null;
  suspensionReason: ReportReason | null;
  mutedNotifications: NotificationKind[];
  createdAt: Date;
};

export type ProfileRow = {
  userId: string;
  zodiac: ZodiacSign | null;
  mbti: MbtiCode | null;
  interests: string[];
  activities: string[];
  music: string;
  goals: string;
  defaultAvatarUrl: string;
  avatarItemId: string | null;
  frameItemId: string | null;
  isHidden: boolean;
  /** Increases when the text is edited after a decision, which makes a new report target. */
  reportRevision: number;
  isRevisionDecided: boolean;
};

export type AccountModels = {
  User: Table<UserRow, 'googleSub' | 'subjectHash' | 'email' | 'displayName' | 'createdAt'>;
  Profile: Table<ProfileRow, 'userId' | 'defaultAvatarUrl'>;
  Session: Table<{ tokenHash: string; userId: string; expiresAt: Date }>;
  AgeBlock: Table<{ subjectHash: string; emailHash: string; eligibleOn: string }>;
};

export function defineAccountModels(sequelize: Sequelize): AccountModels {
  return {
    User: sequelize.define('users', {
      id: createIdColumn(),
      googleSub: TEXT,
      subjectHash: TEXT,
      email: TEXT,
      displayName: TEXT,
      birthYear: INTEGER,
      role: TEXT,
      schoolId: UUID,
      suspendedUntil: DATE,
      suspensionReason: TEXT,
      mutedNotifications: ARRAY(TEXT),
      createdAt: DATE,
    }),
    Profile: sequelize.define('profiles', {
      userId: createKeyColumn(),
      zodiac: TEXT,
      mbti: TEXT,
      interests: ARRAY(TEXT),
      activities: ARRAY(TEXT),
      music: TEXT,
      goals: TEXT,
      defaultAvatarUrl: TEXT,
      avatarItemId: UUID,
      frameItemId: UUID,
      isHidden: BOOLEAN,
      reportRevision: INTEGER,
      isRevisionDecided: BOOLEAN,
    }),
    Session: sequelize.define('sessions', {
      tokenHash: createKeyColumn(TEXT),
      userId: UUID,
      expiresAt: DATE,
    }),
    AgeBlock: sequelize.define('age_blocks', {
      subjectHash: createKeyColumn(TEXT),
      emailHash: TEXT,
      eligibleOn: DATEONLY,
    }),
  };
}
