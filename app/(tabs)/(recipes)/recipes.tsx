export { RecipeListScreen as default } from '@/screens/recipes/RecipeListScreen';
