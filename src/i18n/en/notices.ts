import type { notices as source } from '../tr/notices';

export const notices: typeof source = {};
