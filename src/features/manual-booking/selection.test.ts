import { CATALOG } from '@test/manual-booking-fixtures';
import { resolveSelection } from './selection';

const REGULAR = {
  lastServiceIds: ['haircut', 'shave'],
  lastResourceId: 'hakan',
};

test.each([
  [
    'the first service and any resource by default',
    {},
    null,
    ['haircut'],
    undefined,
  ],
  [
    "the customer's latest services and resource",
    {},
    REGULAR,
    ['haircut', 'shave'],
    'hakan',
  ],
  [
    'a service that the chosen resource performs',
    { resourceId: 'emre' },
    REGULAR,
    ['haircut'],
    'emre',
  ],
  [
    'any resource once staff choose it',
    { serviceIds: ['haircut'], resourceId: null },
    REGULAR,
    ['haircut'],
    undefined,
  ],
  [
    'the only qualified resource',
    { serviceIds: ['shave'], resourceId: 'emre' },
    null,
    ['shave'],
    'hakan',
  ],
  [
    'the defaults when the latest booking has left the catalog',
    {},
    { lastServiceIds: ['archived'], lastResourceId: 'yusuf' },
    ['haircut'],
    undefined,
  ],
])(
  'selects %s',
  (_title, choice, customer, expectedServiceIds, expectedResourceId) => {
    const { serviceIds, resource } = resolveSelection(
      CATALOG,
      choice,
      customer,
    );

    expect(serviceIds).toEqual(expectedServiceIds);
    expect(resource?.id).toBe(expectedResourceId);
  },
);
