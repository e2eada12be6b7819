import type {
  Catalog,
  CustomerSuggestion,
  Resource,
  Service,
} from '@/services/api/generated';

/** What staff have chosen. An omitted field takes its default; a null `resourceId` is any resource. */
export interface SelectionChoice {
  serviceIds?: string[];
  resourceId?: string | null;
}

export interface Selection {
  services: Service[];
  serviceIds: string[];
  qualifiedResources: Resource[];
  /** Undefined for any qualified resource. */
  resource: Resource | undefined;
}

/** The active resources that perform every service. */
export function listQualifiedResources(
  catalog: Catalog,
  serviceIds: string[],
): Resource[] {
  return catalog.resources.filter(
    (resource) =>
      resource.active &&
      serviceIds.every((id) => resource.serviceIds.includes(id)),
  );
}

export function listOfferedServices(catalog: Catalog): Service[] {
  return catalog.services.filter(
    ({ id }) => listQualifiedResources(catalog, [id]).length > 0,
  );
}

/** Fills in what staff have not chosen from the customer's latest booking, or else from the catalog's order. */
export function resolveSelection(
  catalog: Catalog,
  choice: SelectionChoice,
  customer: Pick<
    CustomerSuggestion,
    'lastServiceIds' | 'lastResourceId'
  > | null,
): Selection {
  const offeredServices = listOfferedServices(catalog);
  const isPerformed = (serviceIds: string[]): boolean =>
    serviceIds.length > 0 &&
    listQualifiedResources(catalog, serviceIds).some(
      ({ id }) => !choice.resourceId || id === choice.resourceId,
    );
  const defaultServiceIds = [
    customer?.lastServiceIds ?? [],
    ...offeredServices.map(({ id }) => [id]),
  ].find(isPerformed);
  const chosenServiceIds = choice.serviceIds ?? defaultServiceIds ?? [];
  const services = offeredServices.filter(({ id }) =>
    chosenServiceIds.includes(id),
  );
  const serviceIds = services.map(({ id }) => id);

  const qualifiedResources = listQualifiedResources(catalog, serviceIds);
  const resourceId =
    choice.resourceId === undefined
      ? customer?.lastResourceId
      : choice.resourceId;
  const resource =
    qualifiedResources.length === 1
      ? qualifiedResources[0]
      : qualifiedResources.find(({ id }) => id === resourceId);
  return { services, serviceIds, qualifiedResources, resource };
}
