import type { settings as source } from '../tr/settings';

export const settings: typeof source = {};
