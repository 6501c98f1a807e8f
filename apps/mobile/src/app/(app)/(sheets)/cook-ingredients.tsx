export { IngredientsSheet as default } from '../../../features/cook/ingredients-sheet.tsx';
