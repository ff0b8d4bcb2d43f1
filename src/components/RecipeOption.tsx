import type { ReactNode } from 'react';

import type { Recipe } from '@/lib/recipe';
import { sumMilligrams } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { RadioRow } from '@/ui/RadioRow';

type RecipeOptionProps = {
  recipe: Recipe;
  isSelected: boolean;
  onSelect: (recipeId: string) => void;
};

export function RecipeOption({ recipe, isSelected, onSelect }: RecipeOptionProps): ReactNode {
  const weightText = useFormatter().formatWeight(sumMilligrams(recipe.ingredients));
  return (
    <RadioRow
      title={recipe.name}
      detail={`${weightText} unbaked weight`}
      isSelected={isSelected}
      onPress={() => onSelect(recipe.id)}
    />
  );
}
