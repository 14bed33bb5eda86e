import type { Response } from 'express';
import type * as z from 'zod';

import type { ApiRoutes, RouteKey, RouteParams, RouteResponse } from '../../contract/api';
import type { SizeLimit } from '../../contract/limits';
import type { ServerContext } from '../context';
import type { AccessLevel, Caller } from '../features/accounts/caller';
import type { LockedUser } from '../features/accounts/lockUsers';
import type { UnitOfWork } from '../unitOfWork';
import type { IdempotentRequest } from './idempotency';

/** Returned by a handler whose response is not JSON, such as a redirect or a file. */
export type ResponseWriter = (response: Response) => void;

type ParsedInput<Key extends RouteKey> = {
  params: RouteParams<Key>;
  query: ApiRoutes[Key] extends { query: infer Schema } ? z.output<Schema> : undefined;
  body: ApiRoutes[Key] extends { body: infer Schema }
    ? z.output<Schema>
    : ApiRoutes[Key] extends { upload: true }
      ? Buffer
      : undefined;
};

export type Credentials<User = Caller> = {
  caller: User;
  tokenHash: string;
  idempotency: IdempotentRequest | undefined;
};

type Schemas<Key extends RouteKey> = Pick<
  ApiRoutes[Key],
  keyof ApiRoutes[Key] & ('body' | 'query')
> &
  (ApiRoutes[Key] extends { upload: true } ? { uploadLimit: SizeLimit } : unknown);

type PublicRoute<Key extends RouteKey> = {
  access: 'public';
  handle(
    context: ServerContext,
    request: ParsedInput<Key>,
  ): Promise<RouteResponse<Key> | ResponseWriter>;
};

type PrivateRoute<Key extends RouteKey> = {
  access: AccessLevel;
  /** Every method but GET rejects a suspended caller unless this is set. */
  allowSuspended?: true;
} & (
  | {
      /** Runs outside a transaction: reads, and writes that manage their own. */
      handle(
        context: ServerContext,
        request: ParsedInput<Key> & Credentials,
      ): Promise<RouteResponse<Key> | ResponseWriter>;
    }
  | {
      /** Runs in one transaction with the caller's row locked, at most once per Idempotency-Key. */
      write(
        work: UnitOfWork,
        request: ParsedInput<Key> & Credentials<LockedUser>,
      ): Promise<RouteResponse<Key>>;
    }
);

/** The implementation of each route in one of the contract's route groups. */
export type RouteTable<Routes> = {
  [Key in keyof Routes & RouteKey]: Schemas<Key> &
    (ApiRoutes[Key] extends { public: true } ? PublicRoute<Key> : PrivateRoute<Key>);
};

/** A route as the router sees it, after the per-route types have been checked. */
export type UntypedRoute = {
  access: AccessLevel | 'public';
  allowSuspended?: true;
  body?: z.ZodType;
  query?: z.ZodType;
  uploadLimit?: SizeLimit;
} & (
  | { handle(context: ServerContext, request: object): Promise<unknown> }
  | { write(work: UnitOfWork, request: object): Promise<unknown> }
);
