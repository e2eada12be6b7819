export { CustomerLayout as default } from '@/features/shell/CustomerLayout';

// Keeps the tabs below a screen that a link opens, so that Back has a target.
export const unstable_settings = { anchor: '(tabs)' };
