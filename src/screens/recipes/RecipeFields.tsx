import { memo, type ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { FormTitleField } from '@/components/formFields';
import { FormulaFields } from '@/components/FormulaFields';
import type { FormulaFormValues } from '@/lib/formulaRows';
import type { IngredientList } from '@/lib/ingredientListParser';
import { MAX_NOTE_LENGTH } from '@/lib/limits';
import { MultilineField } from '@/ui/MultilineField';

export type RecipeFormValues = FormulaFormValues & { name: string; notes: string };

type RecipeFieldsProps = { isNew: boolean; isExample: boolean };

export const RecipeFields = memo(function RecipeFields({
  isNew,
  isExample,
}: RecipeFieldsProps): ReactNode {
  const { control, getValues, setValue, setFocus } = useFormContext<RecipeFormValues>();

  function joinNotes(pastedNotes: string): string {
    return [getValues('notes'), pastedNotes].filter(Boolean).join('\n');
  }

  function applyTitleAndNotes({ title, notes }: IngredientList): void {
    if (getValues('name').trim() === '') setValue('name', title, { shouldDirty: true });
    setValue('notes', joinNotes(notes), { shouldDirty: true });
  }

  return (
    <>
      <FormTitleField
        isOutsideCard
        control={control}
        name="name"
        label="Recipe name"
        autoFocus={isNew}
        readOnly={isExample}
        hint={
          isExample ? 'The example keeps its name. Duplicate it to make it your own.' : undefined
        }
        onNext={() => setFocus('ingredients.0.name')}
      />
      <FormulaFields
        variant="recipe"
        canAddNotes={(notes) => joinNotes(notes).length <= MAX_NOTE_LENGTH}
        onListAdded={applyTitleAndNotes}
      />
      <Controller
        control={control}
        name="notes"
        render={({ field: { value, onChange } }) => (
          <MultilineField
            isOutsideCard
            label="Notes"
            placeholder="Anything to remember next time"
            maxLength={MAX_NOTE_LENGTH}
            value={value}
            onChangeText={onChange}
          />
        )}
      />
    </>
  );
});
