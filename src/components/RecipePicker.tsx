import { useState, type ReactNode } from 'react';

import type { Recipe } from '@/lib/recipe';
import { SelectField } from '@/ui/SelectField';

import { RecipePickerSheet, type ManualOption } from './RecipePickerSheet';

type RecipePickerProps = {
  label?: string;
  recipe: Recipe | null;
  isInitiallyOpen?: boolean;
  manualOption?: ManualOption;
  onSelect: (recipeId: string) => void;
};

export function RecipePicker({
  label = 'Recipe',
  recipe,
  isInitiallyOpen = false,
  manualOption,
  onSelect,
}: RecipePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const selectedText = manualOption?.isSelected ? 'Entered by hand' : recipe?.name;
  return (
    <>
      <SelectField
        label={label}
        text={selectedText ?? 'Choose a recipe'}
        isEmpty={selectedText === undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecipePickerSheet
          selectedRecipeId={recipe?.id}
          manualOption={manualOption}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
