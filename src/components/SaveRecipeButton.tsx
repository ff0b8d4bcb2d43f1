import { useState, type ReactNode } from 'react';

import { openRecipe } from '@/hooks/navigation';
import type { RecipeProposal } from '@/lib/recipeScaling';
import { useSetSnackbar } from '@/state/snackbar';
import { useSingleWrite } from '@/state/useWrite';
import { Button } from '@/ui/Button';

import { NameSheet } from './NameSheet';

type SaveRecipeButtonProps = {
  /** Null disables the button. */
  proposal: RecipeProposal | null;
  variant?: 'primary' | 'outlined';
  onSaved?: () => void;
};

/** Asks for a name, saves a tool's result as a new recipe and opens it. */
export function SaveRecipeButton({ proposal, variant, onSaved }: SaveRecipeButtonProps): ReactNode {
  const runWrite = useSingleWrite();
  const setSnackbar = useSetSnackbar();
  const [isNaming, setIsNaming] = useState(false);

  function saveRecipe({ draft, source }: RecipeProposal, name: string): void {
    const result = runWrite(({ recipes }) =>
      source
        ? recipes.createScaledRecipe(
            { ...draft, name },
            source.recipeId,
            source.createDetails(name),
          )
        : recipes.createRecipe({ ...draft, name }),
    );
    if (!result.ok) return;
    setIsNaming(false);
    onSaved?.();
    setSnackbar({ text: 'Saved to Recipes' });
    openRecipe(result.value);
  }

  return (
    <>
      <Button
        label="Save as new recipe"
        variant={variant}
        isDisabled={!proposal}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && proposal && (
        <NameSheet
          title="Name the new recipe"
          fieldLabel="Recipe name"
          initialName={proposal.draft.name}
          onSave={(name) => saveRecipe(proposal, name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
