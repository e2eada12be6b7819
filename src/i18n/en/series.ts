import type { series as source } from '../tr/series';

export const series: typeof source = {};
