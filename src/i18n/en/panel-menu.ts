import type { panelMenu as source } from '../tr/panel-menu';

export const panelMenu: typeof source = {};
