import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { SessionExpiredError } from '@/api/errors';
import type { ApiClient } from '@/api/HttpClient';
import type { UserContext } from '@/database/context';
import type { Page } from '@/database/paging';
import { type AppError, convertToAppError, logUnexpectedError } from '@/i18n';
import type { PlatformServices } from '@/platform';
import type { Feature } from '@/registry/feature';
import type { UserSession } from '@/session/UserSession';

import { createTableTags, type TableTag } from './appApi';
import { StoreDependencies } from './StoreDependencies';

export interface UserEndpointContext extends UserContext {
  client: ApiClient;
  services: PlatformServices;
  features: readonly Feature[];
  session: UserSession;
}

interface FarmArgs {
  farmId: string;
  /** From `useSeenVersion`. */
  seenVersion?: number;
}

/** A `FarmContext`, so a repository or a use case is a handler as it stands. */
export type FarmEndpointContext = UserEndpointContext & FarmArgs;

type FarmHandler<Args, Result> = (context: FarmEndpointContext, args: Args) => Promise<Result>;

interface Endpoint<Args, Result> {
  queryFn: (args: Args, api: BaseQueryApi) => Promise<{ data: Result } | { error: AppError }>;
}

interface Query<Args, Result> extends Endpoint<Args, Result> {
  providesTags: TableTag[];
}

function createEndpointContext(extra: unknown): UserEndpointContext {
  if (!(extra instanceof StoreDependencies)) {
    throw new TypeError('The extra argument of the store must be a StoreDependencies');
  }
  const session = extra.sessionManager.findSession();
  if (!session) {
    throw new SessionExpiredError();
  }
  const { services, features } = extra;
  return { ...session.context, client: session.client, services, features, session };
}

/** A query or mutation for the signed-in user that belongs to no farm. */
export function defineUserEndpoint<Result, Args = void>(
  handler: (context: UserEndpointContext, args: Args) => Promise<Result>,
): Endpoint<NoInfer<Args>, Result> {
  return {
    async queryFn(args, { extra }) {
      try {
        const result = await handler(createEndpointContext(extra), args);
        // RTK Query rejects undefined data, which is what a `Promise<void>` resolves with.
        return { data: (result ?? null) as Result };
      } catch (error) {
        logUnexpectedError(error);
        return { error: convertToAppError(error) };
      }
    },
  };
}

/** The hook takes `FarmArgs` beside `args`, and `handler` receives them in its context. */
export function defineFarmMutation<Result, Args extends object = object>(
  handler: FarmHandler<Args, Result>,
): Endpoint<NoInfer<Args> & FarmArgs, Result> {
  return defineUserEndpoint((context, { farmId, seenVersion, ...args }: Args & FarmArgs) =>
    handler({ ...context, farmId, seenVersion }, args as Args),
  );
}

/** Runs again after each commit, local or pulled, that writes one of `tableNames`. */
export function defineFarmQuery<Result, Args extends object = object>(
  handler: FarmHandler<Args, Result>,
  tableNames: readonly string[],
): Query<NoInfer<Args> & FarmArgs, Result> {
  return { ...defineFarmMutation(handler), providesTags: createTableTags(tableNames) };
}

interface PagedQuery<Args, Item, Cursor> extends Query<
  { queryArg: Args; pageParam: Cursor | null },
  Page<Item, Cursor>
> {
  infiniteQueryOptions: {
    initialPageParam: Cursor | null;
    getNextPageParam: (lastPage: Page<Item, Cursor>) => Cursor | null;
  };
}

/** For `build.infiniteQuery`. `cursor` is null for the first page. */
export function defineFarmPagedQuery<Item, Cursor, Args extends object = object>(
  handler: (
    context: FarmEndpointContext,
    args: Args,
    cursor: Cursor | null,
  ) => Promise<Page<Item, Cursor>>,
  tableNames: readonly string[],
): PagedQuery<NoInfer<Args> & FarmArgs, Item, Cursor> {
  return {
    queryFn: ({ queryArg, pageParam }, api) =>
      defineFarmMutation((context, args: Args) => handler(context, args, pageParam)).queryFn(
        queryArg,
        api,
      ),
    providesTags: createTableTags(tableNames),
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
  };
}
