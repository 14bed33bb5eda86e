import type * as z from 'zod';

import type { AccountRoutes } from './accounts';
import type { AwardRoutes } from './awards';
import type { BlockRoutes } from './blocks';
import type { CatalogueRoutes } from './catalogue';
import type { ClassRoutes } from './classes';
import type { DisplayRoutes } from './display';
import type { FeedRoutes } from './feed';
import type { HomeworkRoutes } from './homework';
import type { InsightRoutes } from './insights';
import type { LeaderboardRoutes } from './leaderboard';
import type { ModerationRoutes } from './moderation';
import type { NoteRoutes } from './notes';
import type { NotificationRoutes } from './notifications';
import type { PostRoutes } from './posts';
import type { ProfileRoutes } from './profiles';
import type { SchoolRoutes } from './schools';
import type { ShopRoutes } from './shop';
import type { SignInRoutes } from './signIn';
import type { StaffRoutes } from './staff';

export type HealthRoutes = {
  'GET /health': { public: true; response: { status: 'ok' } };
};

/**
 * Every route under /api, keyed by method and path. An entry may have `body` and `query` schemas,
 * a `response` type, `upload` (the body is raw bytes) and `public` (no session is needed).
 */
export type ApiRoutes = HealthRoutes &
  SignInRoutes &
  AccountRoutes &
  SchoolRoutes &
  StaffRoutes &
  ClassRoutes &
  NoteRoutes &
  FeedRoutes &
  LeaderboardRoutes &
  NotificationRoutes &
  PostRoutes &
  ProfileRoutes &
  ShopRoutes &
  ModerationRoutes &
  BlockRoutes &
  HomeworkRoutes &
  AwardRoutes &
  CatalogueRoutes &
  InsightRoutes &
  DisplayRoutes;

export type RouteKey = keyof ApiRoutes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<Key extends RouteKey> = Record<ParamNames<Key>, string>;

export type RouteResponse<Key extends RouteKey> = ApiRoutes[Key] extends { response: infer Body }
  ? Body
  : void;

export type RouteBody<Key extends RouteKey> = ApiRoutes[Key] extends { body: infer Schema }
  ? z.input<Schema>
  : ApiRoutes[Key] extends { upload: true }
    ? ArrayBuffer
    : never;

export type RouteQuery<Key extends RouteKey> = ApiRoutes[Key] extends { query: infer Schema }
  ? z.input<Schema>
  : never;

/** What a client passes to call a route. */
export type RouteInput<Key extends RouteKey> = ([ParamNames<Key>] extends [never]
  ? { params?: never }
  : { params: RouteParams<Key> }) &
  ([RouteBody<Key>] extends [never] ? { body?: never } : { body: RouteBody<Key> }) &
  ([RouteQuery<Key>] extends [never] ? { query?: never } : { query: RouteQuery<Key> }) & {
    idempotencyKey?: string;
  };

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export function parseRouteKey(key: string): { method: HttpMethod; path: string } {
  const separatorIndex = key.indexOf(' ');
  return {
    method: key.slice(0, separatorIndex).toLowerCase() as HttpMethod,
    path: key.slice(separatorIndex + 1),
  };
}

export function fillPathParams(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
