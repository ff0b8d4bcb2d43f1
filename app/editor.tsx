export { RecipeEditorScreen as default } from '@/screens/recipes/RecipeEditorScreen';
