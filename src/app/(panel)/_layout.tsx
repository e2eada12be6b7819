export { PanelLayout as default } from '@/features/panel/PanelLayout';

// Keeps the tabs below a screen that a link opens, so that Back has a target.
export const unstable_settings = { anchor: '(tabs)' };
