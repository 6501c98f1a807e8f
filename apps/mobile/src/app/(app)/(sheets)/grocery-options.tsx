export { ListOptionsSheet as default } from '../../../features/grocery/options/list-options-sheet.tsx';
