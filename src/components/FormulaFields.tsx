import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { BLANK_ROW, isBlankRow, removeBlankRows, type FormulaFormValues } from '@/lib/formulaRows';
import type { IngredientList } from '@/lib/ingredientListParser';
import { MAX_INGREDIENT_COUNT } from '@/lib/limits';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { DividedCard } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { Section } from '@/ui/Section';

import { FormulaFeedback } from './FormulaFeedback';
import { FormulaRowFields, type FormulaVariant } from './FormulaRowFields';
import { PasteListSheet } from './PasteListSheet';

type FormulaFieldsProps = {
  variant: FormulaVariant;
  /** The text at the end of each row. Defaults to the row's baker's percentage. */
  rowResults?: readonly string[];
  /** Says whether the form has room for the notes of a pasted recipe. */
  canAddNotes?: (notes: string) => boolean;
  /** Receives the title and notes of a pasted recipe after its rows have been added. */
  onListAdded?: (list: IngredientList) => void;
};

/** The editable ingredient rows of the surrounding FormProvider, whose values are FormulaFormValues. */
export function FormulaFields({
  variant,
  rowResults,
  canAddNotes,
  onListAdded,
}: FormulaFieldsProps): ReactNode {
  const formatter = useFormatter();
  const { control, getValues, setValue, setFocus } = useFormContext<FormulaFormValues>();
  const { fields, append, remove, swap, replace } = useFieldArray({
    control,
    name: 'ingredients',
    rules: { validate: (rows) => !rows.every(isBlankRow) },
  });
  const [wasRowRefused, setWasRowRefused] = useState(false);
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);

  const addRow = useCallback(() => {
    const rowCount = getValues('ingredients').length;
    setWasRowRefused(rowCount >= MAX_INGREDIENT_COUNT);
    if (rowCount < MAX_INGREDIENT_COUNT) {
      append(BLANK_ROW, { focusName: `ingredients.${rowCount}.name` });
    }
  }, [append, getValues]);

  const focusField = useCallback(
    (rowIndex: number, fieldName: 'name' | 'amount') => {
      if (rowIndex < getValues('ingredients').length) {
        setFocus(`ingredients.${rowIndex}.${fieldName}`);
      } else addRow();
    },
    [addRow, getValues, setFocus],
  );

  const removeRow = useCallback(
    (rowIndex: number) => {
      if (getValues('ingredients').length > 1) remove(rowIndex);
      else replace([BLANK_ROW]);
    },
    [getValues, remove, replace],
  );

  function addPastedList(list: IngredientList): void {
    const pastedRows = list.ingredients.map(({ name, milligrams }) => ({
      ...BLANK_ROW,
      name,
      amount: milligrams === null ? '' : formatter.formatGramInput(milligrams),
    }));
    replace([...removeBlankRows(getValues('ingredients')), ...pastedRows]);
    onListAdded?.(list);
    setValue('pastedText', '');
    setIsPasteSheetOpen(false);
  }

  return (
    <>
      <FormulaFeedback control={control} rowResults={rowResults} expectsFlour={variant !== 'run'}>
        <Section title="Ingredients" trailingText={`${fields.length} of ${MAX_INGREDIENT_COUNT}`}>
          <DividedCard>
            {fields.map((field, rowIndex) => (
              <FormulaRowFields
                key={field.id}
                control={control}
                variant={variant}
                rowIndex={rowIndex}
                isLastRow={rowIndex === fields.length - 1}
                onFocusField={focusField}
                onSwapRows={swap}
                onRemoveRow={removeRow}
              />
            ))}
          </DividedCard>
        </Section>
      </FormulaFeedback>
      {wasRowRefused && fields.length >= MAX_INGREDIENT_COUNT && (
        <FieldError message={`A formula holds at most ${MAX_INGREDIENT_COUNT} ingredients.`} />
      )}
      <WrappingRow>
        <FlexItem basis={150}>
          <Button
            layout="compact"
            variant="dashed"
            icon={Plus}
            label="Add ingredient"
            onPress={addRow}
          />
        </FlexItem>
        {variant !== 'percentages' && (
          <FlexItem basis={150}>
            <Button
              layout="compact"
              variant="dashed"
              icon={ClipboardList}
              label="Paste a list"
              onPress={() => setIsPasteSheetOpen(true)}
            />
          </FlexItem>
        )}
      </WrappingRow>
      {isPasteSheetOpen && (
        <PasteListSheet
          control={control}
          existingRowCount={removeBlankRows(getValues('ingredients')).length}
          canAddNotes={canAddNotes}

          onAdd={addPastedList}
          onClose={() => setIsPasteSheetOpen(false)}
        />
      )}
    </>
  );
}
