export { ItemSheet as default } from '../../../features/grocery/item/item-sheet.tsx';
