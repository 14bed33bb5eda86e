import { DataTypes, type Sequelize } from 'sequelize';

import type { Balance, PointReason, PointType } from '../../../contract/points';
import { createIdColumn, createKeyColumn, createSerialColumn, type Table } from './columns';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

type PointEventRow = {
  id: string;
  /** Null once the account is deleted; `anonymousId` then groups its events. */
  userId: string | null;
  anonymousId: string | null;
  classId: string;
  termId: string;
  type: PointType;
  amount: number;
  reason: PointReason;
  sourceId: string | null;
  isReversed: boolean;
  createdAt: Date;
};

type OwnershipRow = {
  userId: string;
  itemId: string;
  termId: string | null;
  pricePaid: number;
  boughtAt: Date;
};

type AwardRow = {
  id: string;
  termId: string;
  classId: string;
  userId: string | null;
  rank: number;
  prize: string;
  givenAt: Date;
};

export type PointModels = {
  PointEvent: Table<PointEventRow>;
  Balance: Table<Balance & { userId: string; termId: string }>;
  Ownership: Table<OwnershipRow>;
  Award: Table<AwardRow, Exclude<keyof AwardRow, 'id'>>;
};

export function definePointModels(sequelize: Sequelize): PointModels {
  return {
    PointEvent: sequelize.define('point_events', {
      id: createSerialColumn(),
      userId: UUID,
      anonymousId: UUID,
      classId: UUID,
      termId: UUID,
      type: TEXT,
      amount: INTEGER,
      reason: TEXT,
      sourceId: TEXT,
      isReversed: BOOLEAN,
      createdAt: DATE,
    }),
    Balance: sequelize.define('balances', {
      userId: createKeyColumn(),
      termId: createKeyColumn(),
      kudos: INTEGER,
      props: INTEGER,
      total: INTEGER,
      spent: INTEGER,
      coins: INTEGER,
    }),
    Ownership: sequelize.define('ownerships', {
      userId: createKeyColumn(),
      itemId: createKeyColumn(),
      termId: UUID,
      pricePaid: INTEGER,
      boughtAt: DATE,
    }),
    Award: sequelize.define('awards', {
      id: createIdColumn(),
      termId: UUID,
      classId: UUID,
      userId: UUID,
      rank: INTEGER,
      prize: TEXT,
      givenAt: DATE,
    }),
  };
}
