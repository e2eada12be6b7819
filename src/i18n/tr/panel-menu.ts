export const panelMenu = {};
