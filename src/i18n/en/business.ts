import type { business as source } from '../tr/business';

export const business: typeof source = {};
