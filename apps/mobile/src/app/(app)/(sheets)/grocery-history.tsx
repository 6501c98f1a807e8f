export { PastItemsSheet as default } from '../../../features/grocery/add/past-items-sheet.tsx';
