import type { customers as source } from '../tr/customers';

export const customers: typeof source = {};
