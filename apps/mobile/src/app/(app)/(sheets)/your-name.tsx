export { DisplayNameSheet as default } from '../../../features/settings/display-name-sheet.tsx';
