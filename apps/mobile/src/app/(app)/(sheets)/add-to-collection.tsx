export { AddRecipesSheet as default } from '../../../features/collections/add-recipes-sheet.tsx';
