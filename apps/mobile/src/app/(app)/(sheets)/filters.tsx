export { FilterSheet as default } from '../../../features/browse/filter-sheet.tsx';
