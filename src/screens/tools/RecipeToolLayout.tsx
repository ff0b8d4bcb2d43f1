import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NoRecipesCard } from '@/components/recipeEmptyStates';
import { openEditor } from '@/hooks/navigation';
import type { Recipe } from '@/lib/recipe';
import { useRecipe, useRecipeCount } from '@/state/queries';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

/** The props of a RecipePicker. */
export type RecipeSelection = { recipe: Recipe | null; onSelect: (recipeId: string) => void };

type RecipeToolLayoutProps = {
  title: string;
  renderTool: (selection: RecipeSelection) => ReactNode;
};

/** The frame of a tool that needs a recipe. The route's `recipeId` is the initial selection. */
export function RecipeToolLayout({ title, renderTool }: RecipeToolLayoutProps): ReactNode {
  const [recipeId, setRecipeId] = useState(useLocalSearchParams<{ recipeId?: string }>().recipeId);
  const recipe = useRecipe(recipeId);
  const hasRecipes = useRecipeCount() > 0;
  return (
    <ScreenLayout overline="Tools" title={title}>
      {hasRecipes ? (
        renderTool({ recipe, onSelect: setRecipeId })
      ) : (
        <ScreenBody>
          <NoRecipesCard onNewRecipe={openEditor} onExampleLoaded={setRecipeId} />
        </ScreenBody>
      )}
    </ScreenLayout>
  );
}
