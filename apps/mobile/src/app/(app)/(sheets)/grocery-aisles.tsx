export { AisleOrderSheet as default } from '../../../features/grocery/aisles/aisle-order-sheet.tsx';
