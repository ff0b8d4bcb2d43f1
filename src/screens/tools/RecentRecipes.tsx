import type { ReactNode } from 'react';

import { RecipeOption } from '@/components/RecipeOption';
import { useRecipeList } from '@/state/queries';
import { DividedCard } from '@/ui/Card';
import { Section } from '@/ui/Section';

const RECENT_RECIPE_COUNT = 3;

/** A one-tap alternative to the recipe picker, shown until a recipe is chosen. */
export function RecentRecipes({ onSelect }: { onSelect: (recipeId: string) => void }): ReactNode {
  const recipes = useRecipeList('').items.slice(0, RECENT_RECIPE_COUNT);
  return (
    <Section title="Recently edited">
      <DividedCard>
        {recipes.map((recipe) => (
          <RecipeOption key={recipe.id} recipe={recipe} isSelected={false} onSelect={onSelect} />
        ))}
      </DividedCard>
    </Section>
  );
}
