import type { AppContext } from '../../context.ts';
import { createValidationError } from '../../http/errors.ts';
import {
  changeSchedule,
  type ChangeRequest,
} from '../hours/schedule-change.ts';
import { assertKnownIds, listResources } from './catalog.ts';
import { saveSortOrder, type CatalogTable } from './repository.ts';

export function reorderCatalog(
  context: AppContext,
  request: ChangeRequest,
  table: CatalogTable,
  ids: string[],
): Promise<void> {
  return changeSchedule(context, request, async ({ transaction, schedule }) => {
    const items =
      table === 'resources' ? listResources(schedule) : schedule.services;
    assertKnownIds(items, 'ids', ids);
    if (ids.length !== items.length) {
      throw createValidationError(
        'ids',
        `must hold all ${items.length} ${table}, received ${ids.length}`,
      );
    }
    await saveSortOrder(transaction, table, ids);
  });
}
