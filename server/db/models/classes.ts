import { DataTypes, type Sequelize } from 'sequelize';

import type { MembershipStatus, SyncResult } from '../../../contract/enums';
import { createIdColumn, createKeyColumn, type Table } from './columns';

const { ARRAY, BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export type ClassRow = {
  id: string;
  schoolId: string;
  name: string;
  code: string;
  isArchived: boolean;
  classroomCourseId: string | null;
  lastSyncAt: Date | null;
  lastSyncAttemptAt: Date | null;
  /** True from linking a course until a sync has read it. */
  isFirstSync: boolean;
  /** A hash of the figures last appended to the sheet. */
  sheetDigest: string | null;
  createdAt: Date;
};

type MembershipRow = {
  classId: string;
  userId: string;
  status: MembershipStatus;
  joinedAt: Date | null;
};

export type SyncLogRow = {
  id: string;
  classId: string;
  startedAt: Date;
  finishedAt: Date | null;
  result: SyncResult;
  message: string;
  unmatchedEmails: string[];
};

type AssignmentRow = {
  id: string;
  classId: string;
  name: string;
  nameKey: string;
  createdAt: Date;
};

export type ClassModels = {
  Class: Table<ClassRow, 'schoolId' | 'name' | 'code' | 'createdAt'>;
  ClassTeacher: Table<{ classId: string; userId: string }>;
  Membership: Table<MembershipRow, 'classId' | 'userId' | 'status'>;
  ClassGoal: Table<{ classId: string; termId: string; targetPoints: number; reward: string }>;
  Assignment: Table<AssignmentRow, 'classId' | 'name' | 'nameKey' | 'createdAt'>;
  SyncLog: Table<SyncLogRow, 'classId' | 'startedAt' | 'result' | 'message'>;
};

export function defineClassModels(sequelize: Sequelize): ClassModels {
  return {
    Class: sequelize.define('classes', {
      id: createIdColumn(),
      schoolId: UUID,
      name: TEXT,
      code: TEXT,
      isArchived: BOOLEAN,
      classroomCourseId: TEXT,
      lastSyncAt: DATE,
      lastSyncAttemptAt: DATE,
      isFirstSync: BOOLEAN,
      sheetDigest: TEXT,
      createdAt: DATE,
    }),
    ClassTeacher: sequelize.define('class_teachers', {
      classId: createKeyColumn(),
      userId: createKeyColumn(),
    }),
    Membership: sequelize.define('memberships', {
      classId: createKeyColumn(),
      userId: createKeyColumn(),
      status: TEXT,
      joinedAt: DATE,
    }),
    ClassGoal: sequelize.define('class_goals', {
      classId: createKeyColumn(),
      termId: createKeyColumn(),
      targetPoints: INTEGER,
      reward: TEXT,
    }),
    Assignment: sequelize.define('assignments', {
      id: createIdColumn(),
      classId: UUID,
      name: TEXT,
      nameKey: TEXT,
      createdAt: DATE,
    }),
    SyncLog: sequelize.define('sync_logs', {
      id: createIdColumn(),
      classId: UUID,
      startedAt: DATE,
      finishedAt: DATE,
      result: TEXT,
      message: TEXT,
      unmatchedEmails: ARRAY(TEXT),
    }),
  };
}
