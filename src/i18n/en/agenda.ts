import type { agenda as source } from '../tr/agenda';

export const agenda: typeof source = {};
