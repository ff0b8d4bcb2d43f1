import { memo, type ReactNode } from 'react';

import { openRecipe } from '@/hooks/navigation';
import { formatShortDate, getRelativeDayName } from '@/lib/dates';
import type { Recipe } from '@/lib/recipe';
import { sumMilligrams } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { ProportionBar } from '@/ui/ProportionBar';
import { SummaryCard } from '@/ui/SummaryCard';

export const RecipeListItem = memo(function RecipeListItem({
  recipe,
}: {
  recipe: Recipe;
}): ReactNode {
  const { formatWeight } = useFormatter();
  const editedDay =
    getRelativeDayName(recipe.updatedAt)?.toLowerCase() ?? formatShortDate(recipe.updatedAt);
  return (
    <SummaryCard
      title={recipe.name}
      badges={recipe.isExample ? [{ label: 'Example', variant: 'neutral' }] : []}
      figure={formatWeight(sumMilligrams(recipe.ingredients))}
      figureLabel="unbaked weight"
      timeText={`Edited ${editedDay}`}
      onPress={() => openRecipe(recipe.id)}
    >
      <ProportionBar values={recipe.ingredients.map((ingredient) => ingredient.milligrams)} />
    </SummaryCard>
  );
});
