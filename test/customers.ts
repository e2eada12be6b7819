import type { Customer } from '@/services/api/generated';

export function createCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: 'customer-1',
    name: 'Burak Işık',
    phone: '+905321112233',
    isBlocked: false,
    note: '',
    visitCount: 12,
    noShowCount: 1,
    totalSpentKurus: 425050,
    lastVisitDate: '2027-01-04',
    createdAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  };
}
