import type { notify as source } from '../tr/notify';

export const notify: typeof source = {};
