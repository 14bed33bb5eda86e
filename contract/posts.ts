import * as z from 'zod';

import type { Created, Page, Person } from './common';
import { POST_KINDS, type PostKind, type PostStatus } from './enums';
import { createTextField, idField, type pageQuerySchema } from './fields';
import { TEXT_LENGTHS } from './limits';

export const newPostSchema = z.object({
  classId: idField,
  kind: z.enum(POST_KINDS),
  title: createTextField(TEXT_LENGTHS.postTitle),
  body: createTextField(TEXT_LENGTHS.postBody),
});

export type NewPost = z.output<typeof newPostSchema>;

export type Post = {
  id: string;
  classId: string;
  className: string;
  author: Person;
  kind: PostKind;
  title: string;
  body: string;
  status: PostStatus;
  createdAt: string;
};

/** `post` is null for an upheld report, whose reporter is not named. */
export type PropsAward = {
  id: string;
  classId: string;
  className: string;
  amount: number;
  isReversed: boolean;
  createdAt: string;
  post: { id: string; title: string; author: Person } | null;
};

export type PostRoutes = {
  'POST /posts': { body: typeof newPostSchema; response: Created };
  'GET /posts/pending': { query: typeof pageQuerySchema; response: Page<Post> };
  'POST /posts/:id/approve': object;
  'POST /posts/:id/reject': object;
  'POST /posts/:id/undo-approval': object;
  'GET /props': { query: typeof pageQuerySchema; response: Page<PropsAward> };
};
