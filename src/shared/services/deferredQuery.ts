import type { Query } from '@tanstack/react-query';

/** Marks a query that a command does not wait for. It refetches at the end of the sync. */
export const DEFERRED_QUERY_META = { isDeferred: true };

export const isDeferredQuery = (query: Query): boolean => query.meta?.isDeferred === true;
