export { RecipeDetailScreen as default } from '../../../features/recipe-detail/recipe-detail-screen.tsx';
