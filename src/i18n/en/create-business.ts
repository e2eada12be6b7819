import type { createBusiness as source } from '../tr/create-business';

export const createBusiness: typeof source = {};
