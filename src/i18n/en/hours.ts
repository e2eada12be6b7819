import type { hours as source } from '../tr/hours';

export const hours: typeof source = {};
