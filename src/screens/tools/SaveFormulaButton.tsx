import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SaveRecipeButton } from '@/components/SaveRecipeButton';
import type { Ingredient } from '@/lib/recipe';

/** Saves a typed formula as a recipe, then marks the surrounding form as unchanged. */
export function SaveFormulaButton({
  ingredients,
}: {
  ingredients: Ingredient[] | null;
}): ReactNode {
  const { reset, getValues } = useFormContext();
  return (
    <SaveRecipeButton
      proposal={ingredients && { draft: { name: '', notes: '', ingredients } }}
      onSaved={() => reset(getValues())}
    />
  );
}
