import { useMemo, type ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';

import type { Formatter } from '@/lib/formatter';
import type { FormulaFormValues } from '@/lib/formulaRows';
import {
  parseIngredientList,
  type IngredientList,
  type IngredientListError,
} from '@/lib/ingredientListParser';
import { MAX_INGREDIENT_COUNT, MAX_PASTED_TEXT_LENGTH } from '@/lib/limits';
import type { Result } from '@/lib/result';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { MultilineField } from '@/ui/MultilineField';
import { Sheet } from '@/ui/Sheet';

import { PasteListPreview } from './PasteListPreview';

type PasteListSheetProps = {
  control: Control<FormulaFormValues>;
  existingRowCount: number;
  canAddNotes?: (notes: string) => boolean;

  onAdd: (list: IngredientList) => void;
  onClose: () => void;
};

function getCountError(pastedCount: number, existingRowCount: number): string | undefined {
  const totalCount = pastedCount + existingRowCount;
  if (totalCount <= MAX_INGREDIENT_COUNT) return undefined;
  return (
    `That makes ${totalCount} ingredients, and a formula holds at most ${MAX_INGREDIENT_COUNT}. ` +
    `Take out ${totalCount - MAX_INGREDIENT_COUNT}.`
  );
}

function getListError(
  result: Result<IngredientList, IngredientListError>,
  existingRowCount: number,
  { formatCount }: Formatter,
): string | undefined {
  if (result.ok) return getCountError(result.value.ingredients.length, existingRowCount);
  if (result.error.code === 'tooManyIngredients') {
    return getCountError(result.error.ingredientCount, existingRowCount);
  }
  return (
    `That is ${formatCount(result.error.characterCount)} characters, and the limit is ` +
    `${formatCount(MAX_PASTED_TEXT_LENGTH)}. Paste only the ingredients.`
  );
}

export function PasteListSheet({
  control,
  existingRowCount,
  canAddNotes,
  onAdd,
  onClose,
}: PasteListSheetProps): ReactNode {
  const formatter = useFormatter();
  const text = useWatch({ control, name: 'pastedText' });
  const result = useMemo(() => parseIngredientList(text, formatter.locale), [text, formatter]);
  const error = getListError(result, existingRowCount, formatter);
  const ingredientCount = result.ok ? result.value.ingredients.length : 0;
  const keepsNotes = result.ok && canAddNotes !== undefined && canAddNotes(result.value.notes);

  function addList(): void {
    if (result.ok) onAdd({ ...result.value, notes: keepsNotes ? result.value.notes : '' });
  }

  const addButton = (
    <Button
      label={`Add ${ingredientCount === 0 ? 'ingredients' : formatter.formatCountedNoun(ingredientCount, 'ingredient')}`}
      isDisabled={ingredientCount === 0 || error !== undefined}
      onPress={addList}
    />
  );

  return (
    <Sheet title="Paste a list" hasUnsavedInput={text !== ''} footer={addButton} onClose={onClose}>
      <Controller
        control={control}
        name="pastedText"
        render={({ field: { value, onChange } }) => (
          <MultilineField
            autoFocus
            isOutsideCard
            autoCorrect={false}
            label="Ingredient list"
            placeholder={'1 kg bread flour\n650 g water\nSalt 20 g'}
            hint="One ingredient a line, from a note, a message or a spreadsheet."
            error={error}
            value={value}
            onChangeText={onChange}
          />
        )}
      />
      {result.ok && <PasteListPreview list={result.value} keepsNotes={keepsNotes} />}
    </Sheet>
  );
}
