import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDecimalField } from '@/components/formFields';
import { RecipePicker } from '@/components/RecipePicker';
import { calculateCosts } from '@/lib/cost';
import { parseDecimalInput } from '@/lib/decimalInput';
import type { Recipe } from '@/lib/recipe';
import { getValueOrNull } from '@/lib/result';
import { useFormatter } from '@/state/settings';
import { useSingleWrite } from '@/state/useWrite';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { ScreenBody } from '@/ui/ScreenBody';

import { CostResultCard } from './CostResultCard';
import { CostTable } from './CostTable';
import { RecentRecipes } from './RecentRecipes';
import { RecipeToolLayout, type RecipeSelection } from './RecipeToolLayout';

type SaveCostButtonProps = { recipe: Recipe; portionCount: number | null; hasFieldError: boolean };

/** Saves once. The parent gives it a new key when the figures change. */
function SaveCostButton({ recipe, portionCount, hasFieldError }: SaveCostButtonProps): ReactNode {
  const runWrite = useSingleWrite();
  const [isSaved, setIsSaved] = useState(false);
  const { batchCost, unpricedCount } = calculateCosts(recipe.ingredients);

  function saveEntry(): void {
    if (batchCost === null) return;
    const details = {
      kind: 'cost',
      sourceName: recipe.name,
      batchCost,
      portionCount,
      unpricedCount,
    } as const;
    if (runWrite((store) => store.history.createCostEntry(recipe.id, details)).ok) setIsSaved(true);
  }

  return (
    <Button
      label={isSaved ? 'Saved to History' : 'Save to History'}
      isDisabled={isSaved || hasFieldError || batchCost === null}
      onPress={saveEntry}
    />
  );
}

function CostCalculator({ recipe, onSelect }: RecipeSelection): ReactNode {
  const { locale } = useFormatter();
  const { control } = useForm({ defaultValues: { portionCount: '' } });
  const portions = parseDecimalInput(useWatch({ control, name: 'portionCount' }), 'count', locale);
  const portionCount = getValueOrNull(portions);
  const saveButton = recipe && (
    <SaveCostButton
      key={JSON.stringify([recipe.id, calculateCosts(recipe.ingredients), portionCount])}
      recipe={recipe}
      portionCount={portionCount}
      hasFieldError={!portions.ok && portions.error.code !== 'blank'}
    />
  );

  return (
    <ScreenBody
      result={<CostResultCard recipe={recipe} portionCount={portionCount} />}
      footer={saveButton}
    >
      <Card>
        <WrappingRow>
          <FlexItem basis={150} grow={3}>
            <RecipePicker recipe={recipe} onSelect={onSelect} />
          </FlexItem>
          <FlexItem basis={84}>
            <FormDecimalField control={control} name="portionCount" kind="count" label="Portions" />
          </FlexItem>
        </WrappingRow>
      </Card>
      {recipe ? <CostTable recipe={recipe} /> : <RecentRecipes onSelect={onSelect} />}
    </ScreenBody>
  );
}

export function CostCalculatorScreen(): ReactNode {
  return (
    <RecipeToolLayout
      title="Cost calculator"
      renderTool={(selection) => <CostCalculator {...selection} />}
    />
  );
}
