import type { ReactNode } from 'react';

import type { Recipe } from '@/lib/recipe';
import { useSingleWrite } from '@/state/useWrite';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

type DeleteRecipeSheetProps = { recipe: Recipe; onDeleted: () => void; onClose: () => void };

export function DeleteRecipeSheet({
  recipe,
  onDeleted,
  onClose,
}: DeleteRecipeSheetProps): ReactNode {
  const runWrite = useSingleWrite();

  function deleteRecipe(): void {
    if (!runWrite((store) => store.recipes.deleteRecipe(recipe.id)).ok) return;
    onClose();
    onDeleted();
  }

  return (
    <ConfirmSheet
      title="Delete this recipe?"
      message={`“${recipe.name}” will be gone for good. Mix runs made from it are kept.`}
      confirmLabel="Delete"
      onConfirm={deleteRecipe}
      onCancel={onClose}
    />
  );
}
