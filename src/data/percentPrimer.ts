import { createIngredient, type Ingredient } from '@/lib/recipe';

export const PRIMER_STEPS: readonly { title: string; text: string }[] = [
  {
    title: 'Flour is always 100%',
    text: 'Add up every flour in the formula. Everything else is measured against that weight.',
  },
  {
    title: 'Divide by the flour',
    text: 'Ingredient ÷ flour × 100 gives its percentage. In the example below, 340 g water ÷ 500 g flour × 100 is 68%. The column adds up to more than 100%, as it should.',
  },
  {
    title: 'Multiply to go back',
    text: 'Pick any flour weight and multiply. With 800 g of flour, 68% water is 544 g, and the dough keeps its proportions.',
  },
];

export const PRIMER_FORMULA: readonly Ingredient[] = [
  createIngredient('White flour', 400_000, true),
  createIngredient('Rye flour', 100_000, true),
  createIngredient('Water', 340_000),
  createIngredient('Salt', 10_000),
  createIngredient('Yeast', 4000),
];
