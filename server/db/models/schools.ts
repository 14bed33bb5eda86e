import { DataTypes, type Sequelize } from 'sequelize';

import type { ItemKind, Role } from '../../../contract/enums';
import type { School, Term } from '../../../contract/schools';
import { createIdColumn, type Table } from './columns';

const { BLOB, BOOLEAN, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export type SchoolRow = School & {
  /** Replaced whenever the time zone or a term changes; the version of the cached calendar. */
  calendarVersion: string;
  caseMailSentAt: Date | null;
  isMailFailing: boolean;
  createdAt: Date;
};

type StaffInvitationRow = {
  id: string;
  email: string;
  schoolId: string;
  role: Role;
  acceptedBy: string | null;
};

type ImageRow = {
  id: string;
  schoolId: string;
  content: Buffer;
  /** The first frame of an animated image. */
  stillContent: Buffer | null;
  createdAt: Date;
};

export type ShopItemRow = {
  id: string;
  schoolId: string;
  kind: ItemKind;
  name: string;
  imageId: string | null;
  imageUrl: string;
  stillUrl: string;
  price: number;
  isActive: boolean;
};

export type SchoolModels = {
  School: Table<SchoolRow, 'name' | 'timeZone' | 'createdAt'>;
  Term: Table<Term & { schoolId: string }, 'schoolId' | 'name' | 'startDate' | 'endDate'>;
  StaffInvitation: Table<StaffInvitationRow, 'email' | 'schoolId' | 'role'>;
  Image: Table<ImageRow, 'schoolId' | 'content' | 'createdAt'>;
  ShopItem: Table<ShopItemRow, 'schoolId' | 'kind' | 'name' | 'imageUrl' | 'stillUrl' | 'price'>;
};

export function defineSchoolModels(sequelize: Sequelize): SchoolModels {
  return {
    School: sequelize.define('schools', {
      id: createIdColumn(),
      name: TEXT,
      timeZone: TEXT,
      safeguardingContact: TEXT,
      calendarVersion: UUID,
      caseMailSentAt: DATE,
      isMailFailing: BOOLEAN,
      createdAt: DATE,
    }),
    Term: sequelize.define('terms', {
      id: createIdColumn(),
      schoolId: UUID,
      name: TEXT,
      startDate: DATEONLY,
      endDate: DATEONLY,
    }),
    StaffInvitation: sequelize.define('staff_invitations', {
      id: createIdColumn(),
      email: TEXT,
      schoolId: UUID,
      role: TEXT,
      acceptedBy: UUID,
    }),
    Image: sequelize.define('images', {
      id: createIdColumn(),
      schoolId: UUID,
      content: BLOB,
      stillContent: BLOB,
      createdAt: DATE,
    }),
    ShopItem: sequelize.define('shop_items', {
      id: createIdColumn(),
      schoolId: UUID,
      kind: TEXT,
      name: TEXT,
      imageId: UUID,
      imageUrl: TEXT,
      stillUrl: TEXT,
      price: INTEGER,
      isActive: BOOLEAN,
    }),
  };
}
