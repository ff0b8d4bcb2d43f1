export { ScaleScreen as default } from '@/screens/recipes/ScaleScreen';
