import type { catalog as source } from '../tr/catalog';

export const catalog: typeof source = {};
