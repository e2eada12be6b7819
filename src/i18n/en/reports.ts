import type { reports as source } from '../tr/reports';

export const reports: typeof source = {};
