import type { profile as source } from '../tr/profile';

export const profile: typeof source = {};
