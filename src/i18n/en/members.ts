import type { members as source } from '../tr/members';

export const members: typeof source = {};
