import { ApiError } from '../../http/errors.ts';

/** Throws `item_limit_reached` when a list of `itemCount` items has no room for another. */
export function assertBelowLimit(
  listName: string,
  itemCount: number,
  maxCount: number,
): void {
  if (itemCount < maxCount) return;
  throw new ApiError(
    'item_limit_reached',
    `${listName} must hold at most ${maxCount} items`,
  );
}
