export { PanelTabs as default } from '@/features/panel/PanelTabs';
