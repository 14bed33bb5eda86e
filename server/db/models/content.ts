import { DataTypes, type Sequelize } from 'sequelize';

import type {
  NoteVisibility,
  NotificationKind,
  PostKind,
  PostStatus,
  Strength,
} from '../../../contract/enums';
import { createIdColumn, createKeyColumn, createSerialColumn, type Table } from './columns';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

type NoteRow = {
  id: string;
  classId: string;
  fromId: string;
  toId: string;
  body: string;
  visibility: NoteVisibility;
  gifItemId: string | null;
  strength: Strength | null;
  readAt: Date | null;
  isHidden: boolean;
  isOnDisplay: boolean;
  createdAt: Date;
};

export type PostRow = {
  id: string;
  classId: string;
  authorId: string;
  kind: PostKind;
  title: string;
  body: string;
  status: PostStatus;
  isHidden: boolean;
  createdAt: Date;
};

type NotificationRow = {
  id: string;
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  noteId: string | null;
  isRead: boolean;
  createdAt: Date;
};

export type ContentModels = {
  Note: Table<NoteRow>;
  Post: Table<PostRow, 'classId' | 'authorId' | 'kind' | 'title' | 'body' | 'createdAt'>;
  Notification: Table<NotificationRow>;
};

export function defineContentModels(sequelize: Sequelize): ContentModels {
  return {
    Note: sequelize.define('notes', {
      id: createIdColumn(),
      classId: UUID,
      fromId: UUID,
      toId: UUID,
      body: TEXT,
      visibility: TEXT,
      gifItemId: UUID,
      strength: TEXT,
      readAt: DATE,
      isHidden: BOOLEAN,
      isOnDisplay: BOOLEAN,
      createdAt: DATE,
    }),
    Post: sequelize.define('posts', {
      id: createIdColumn(),
      classId: UUID,
      authorId: UUID,
      kind: TEXT,
      title: TEXT,
      body: TEXT,
      status: TEXT,
      isHidden: BOOLEAN,
      createdAt: DATE,
    }),
    Notification: sequelize.define('notifications', {
      id: createSerialColumn(),
      userId: createKeyColumn(),
      kind: TEXT,
      title: TEXT,
      body: TEXT,
      noteId: UUID,
      isRead: BOOLEAN,
      createdAt: DATE,
    }),
  };
}
