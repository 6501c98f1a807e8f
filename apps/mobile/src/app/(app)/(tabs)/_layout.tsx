export { AppTabs as default } from '../../../features/shell/app-tabs.tsx';
