import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export type NextPageStatus = 'pending' | 'failed' | 'none';

export type ListState<Item> =
  | { status: 'loading' }
  | { status: 'error'; error: Error; retry: () => void }
  | { status: 'empty' }
  | {
      status: 'ready';
      items: Item[];
      nextPageStatus: NextPageStatus;
      loadNextPage: () => void;
    };

/** The paging options that every cursor-paged query shares. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.next_cursor,
};

export function flattenPages<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Loaded `items` stay visible when a later request fails. */
export function getListState<Item>(
  query: UseInfiniteQueryResult<unknown>,
  items: Item[],
): ListState<Item> {
  if (items.length > 0) {
    return {
      status: 'ready',
      items,
      nextPageStatus: getNextPageStatus(query),
      loadNextPage: () => {
        if (query.hasNextPage) {
          query.fetchNextPage({ cancelRefetch: false });
        }
      },
    };
  }
  if (query.isError && !query.isFetching) {
    return { status: 'error', error: query.error, retry: query.refetch };
  }
  return query.isSuccess && !query.isPlaceholderData
    ? { status: 'empty' }
    : { status: 'loading' };
}

function getNextPageStatus(
  query: UseInfiniteQueryResult<unknown>,
): NextPageStatus {
  if (query.isFetchNextPageError && !query.isFetching) {
    return 'failed';
  }
  return query.hasNextPage || query.isPlaceholderData ? 'pending' : 'none';
}
