import { useState, type ReactNode } from 'react';

import type { NamedWeight } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { DividedCard } from '@/ui/Card';
import { RadioRow } from '@/ui/RadioRow';
import { SelectField } from '@/ui/SelectField';
import { Sheet } from '@/ui/Sheet';

type IngredientPickerProps = {
  ingredients: readonly NamedWeight[];
  selectedIndex: number;
  onSelect: (ingredientIndex: number) => void;
};

export function IngredientPicker({
  ingredients,
  selectedIndex,
  onSelect,
}: IngredientPickerProps): ReactNode {
  const { formatWeight } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function selectIngredient(ingredientIndex: number): void {
    setIsOpen(false);
    onSelect(ingredientIndex);
  }

  return (
    <>
      <SelectField
        label="Ingredient"
        text={ingredients[selectedIndex]?.name ?? 'Choose an ingredient'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="What do you have on hand?" onClose={() => setIsOpen(false)}>
          <DividedCard>
            {ingredients.map(({ name, milligrams }, index) => (
              <RadioRow
                key={index}
                title={name}
                detail={`${formatWeight(milligrams)} in the recipe`}
                isSelected={index === selectedIndex}
                onPress={() => selectIngredient(index)}
              />
            ))}
          </DividedCard>
        </Sheet>
      )}
    </>
  );
}
