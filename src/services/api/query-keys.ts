import type { QueryKey } from '@tanstack/react-query';

/** The first element of a generated query key. */
interface OperationKey {
  _id?: string;
  path?: { businessId?: string };
}

/** Undefined for a query that does not call the API. */
export function getOperationId([key]: QueryKey): string | undefined {
  return (key as OperationKey)._id;
}

export function getBusinessId([key]: QueryKey): string | undefined {
  return (key as OperationKey).path?.businessId;
}
