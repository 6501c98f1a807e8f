export { StockSheet as default } from '../../../features/grocery/item/stock-sheet.tsx';
