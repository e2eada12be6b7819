/** Spread after a generated `…InfiniteOptions()` call. */
export const cursorPagination = {
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor: string | null }): string | null =>
    page.nextCursor,
};
