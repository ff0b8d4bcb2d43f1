import type { ReactNode } from 'react';

import type { IngredientList } from '@/lib/ingredientListParser';
import { MAX_INGREDIENT_NAME_LENGTH } from '@/lib/limits';
import type { PastedIngredient } from '@/lib/pastedWeight';
import { getNameError } from '@/lib/text';
import { Badge } from '@/ui/Badge';
import { Card, DividedCard } from '@/ui/Card';
import { Hint } from '@/ui/Hint';
import { TableHeading, TableRow } from '@/ui/Table';
import { Text } from '@/ui/Text';

import { WeightText } from './WeightText';

function describeRowProblems({ name, isUnitAssumed }: PastedIngredient): string | undefined {
  const problems = [
    isUnitAssumed && 'No unit, read as grams',
    getNameError(name, MAX_INGREDIENT_NAME_LENGTH),
  ];
  return problems.filter(Boolean).join('. ') || undefined;
}

function QuotedText({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Card variant="muted">
      <Text role="heading" variant="label">
        {label}
      </Text>
      <Text variant="small">{text}</Text>
    </Card>
  );
}

export function PasteListPreview({
  list,
  keepsNotes,
}: {
  list: IngredientList;
  keepsNotes: boolean;
}): ReactNode {
  const hasIngredients = list.ingredients.length > 0;
  return (
    <>
      {hasIngredients && (
        <DividedCard>
          <TableHeading title="Preview" />
          {list.ingredients.map((ingredient, index) => (
            <TableRow key={index} name={ingredient.name} detail={describeRowProblems(ingredient)}>
              {ingredient.milligrams === null ? (
                <Badge variant="accent" label="Needs a weight" />
              ) : (
                <WeightText leadsWithGrams milligrams={ingredient.milligrams} />
              )}
            </TableRow>
          ))}
        </DividedCard>
      )}
      <QuotedText label="Skipped" text={list.skippedLines.join('\n')} />
      <QuotedText label={keepsNotes ? 'Added to notes' : 'Skipped notes'} text={list.notes} />
      {hasIngredients && <Hint text="You can fix any row after adding it." />}
    </>
  );
}
