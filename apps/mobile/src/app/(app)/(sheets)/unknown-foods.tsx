export { FoodDeclarationsSheet as default } from '../../../features/food-declarations/food-declarations-sheet.tsx';
