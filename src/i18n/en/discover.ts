import type { discover as source } from '../tr/discover';

export const discover: typeof source = {};
