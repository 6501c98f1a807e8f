export { SaveRecipeSheet as default } from '../../../features/collections/save-recipe-sheet.tsx';
