export { ListedEntriesSheet as default } from '../../../features/grocery/entries/listed-entries-sheet.tsx';
