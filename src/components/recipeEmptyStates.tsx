import type { ReactNode } from 'react';

import { useLoadExampleRecipe } from '@/state/useLoadExampleRecipe';
import { IllustratedCard } from '@/ui/IllustratedCard';

type NoRecipesCardProps = { onNewRecipe: () => void; onExampleLoaded: (recipeId: string) => void };

export function NoRecipesCard({ onNewRecipe, onExampleLoaded }: NoRecipesCardProps): ReactNode {
  const loadExampleRecipe = useLoadExampleRecipe(onExampleLoaded);
  return (
    <IllustratedCard
      illustration="scale"
      title="No recipes yet"
      message="Enter a formula you trust, in grams. Then scale it, cost it and split it into mixes."
      actions={[
        { label: 'New recipe', onPress: onNewRecipe },
        { label: 'Load labeled example', onPress: loadExampleRecipe },
      ]}
    />
  );
}

type NoMatchesCardProps = { searchText: string; onClearSearch: () => void };

export function NoMatchesCard({ searchText, onClearSearch }: NoMatchesCardProps): ReactNode {
  return (
    <IllustratedCard
      illustration="search"
      title="No match"
      message={`No recipe has “${searchText.trim()}” in its name.`}
      actions={[{ label: 'Show all recipes', onPress: onClearSearch }]}
    />
  );
}
