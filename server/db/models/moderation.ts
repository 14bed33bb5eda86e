import { DataTypes, type Sequelize } from 'sequelize';

import type {
  CaseAction,
  CaseStatus,
  ReportReason,
  ReportTargetType,
} from '../../../contract/enums';
import { createIdColumn, type Table } from './columns';

const { BIGINT, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

/** The reports on one target that are decided together. Its id is that of its first report. */
export type ReportCaseRow = {
  id: string;
  schoolId: string;
  targetType: ReportTargetType;
  targetId: string;
  authorSubjectHash: string;
  status: CaseStatus;
  isMailed: boolean;
  action: CaseAction | null;
  suspensionDays: number | null;
  reviewerId: string | null;
  decisionSeq: string | null;
  resolvedAt: Date | null;
  createdAt: Date;
};

export type ReportRow = {
  id: string;
  caseId: string;
  targetId: string;
  targetRevision: number;
  reporterId: string | null;
  classId: string;
  reason: ReportReason;
  text: string | null;
  copy: object | null;
  createdAt: Date;
};

type BlockRow = { id: string; blockerId: string; blockedSubjectHash: string; createdAt: Date };

type SuspensionRow = {
  id: string;
  subjectHash: string;
  schoolId: string;
  reason: ReportReason;
  endsAt: Date;
};

export type ModerationModels = {
  ReportCase: Table<
    ReportCaseRow,
    'id' | 'schoolId' | 'targetType' | 'targetId' | 'authorSubjectHash' | 'createdAt'
  >;
  Report: Table<ReportRow>;
  Block: Table<BlockRow, Exclude<keyof BlockRow, 'id'>>;
  Suspension: Table<SuspensionRow, Exclude<keyof SuspensionRow, 'id'>>;
};

export function defineModerationModels(sequelize: Sequelize): ModerationModels {
  return {
    ReportCase: sequelize.define('report_cases', {
      id: createIdColumn(),
      schoolId: UUID,
      targetType: TEXT,
      targetId: UUID,
      authorSubjectHash: TEXT,
      status: TEXT,
      isMailed: BOOLEAN,
      action: TEXT,
      suspensionDays: INTEGER,
      reviewerId: UUID,
      decisionSeq: BIGINT,
      resolvedAt: DATE,
      createdAt: DATE,
    }),
    Report: sequelize.define('reports', {
      id: createIdColumn(),
      caseId: UUID,
      targetId: UUID,
      targetRevision: INTEGER,
      reporterId: UUID,
      classId: UUID,
      reason: TEXT,
      text: TEXT,
      copy: JSONB,
      createdAt: DATE,
    }),
    Block: sequelize.define('blocks', {
      id: createIdColumn(),
      blockerId: UUID,
      blockedSubjectHash: TEXT,
      createdAt: DATE,
    }),
    Suspension: sequelize.define('suspensions', {
      id: createIdColumn(),
      subjectHash: TEXT,
      schoolId: UUID,
      reason: TEXT,
      endsAt: DATE,
    }),
  };
}
