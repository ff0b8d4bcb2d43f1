import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { DiscardGuard } from '@/components/DiscardGuard';
import { BLANK_ROW, type FormulaFormValues } from '@/lib/formulaRows';
import { useRecipe } from '@/state/queries';
import { ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { PercentsToWeights, type PercentFormValues } from './PercentsToWeights';
import { WeightsToPercents } from './WeightsToPercents';

type Direction = 'toPercents' | 'toWeights';

const DIRECTION_CHOICES: Choice<Direction>[] = [
  { value: 'toPercents', label: 'Grams to %' },
  { value: 'toWeights', label: '% to grams' },
];
const FLOUR_ROW = { ...BLANK_ROW, name: 'Flour', isFlour: true };

/** Both forms live here, so that changing direction keeps what was typed in each. */
export function PercentCalculatorScreen(): ReactNode {
  const [direction, setDirection] = useState<Direction>('toPercents');
  const [recipeId, setRecipeId] = useState<string>();
  const recipe = useRecipe(recipeId);
  const weightForm = useForm<FormulaFormValues>({
    defaultValues: { ingredients: [FLOUR_ROW, BLANK_ROW], pastedText: '' },
  });
  const percentForm = useForm<PercentFormValues>({
    defaultValues: {
      basis: 'flour',
      basisWeight: '',
      pastedText: '',
      ingredients: [{ ...FLOUR_ROW, amount: '100' }, BLANK_ROW],
    },
  });
  const dirtyFlags = [weightForm.formState.isDirty, percentForm.formState.isDirty];
  const directionChips = (
    <ChoiceChips
      label="Direction"
      choices={DIRECTION_CHOICES}
      value={direction}
      onChange={setDirection}
    />
  );

  return (
    <ScreenLayout overline="Tools" title="Baker's % calculator">
      {direction === 'toPercents' && (
        <FormProvider {...weightForm}>
          <WeightsToPercents header={directionChips} recipe={recipe} onSelectRecipe={setRecipeId} />
        </FormProvider>
      )}
      {direction === 'toWeights' && (
        <FormProvider {...percentForm}>
          <PercentsToWeights header={directionChips} />
        </FormProvider>
      )}
      <DiscardGuard hasChanges={dirtyFlags.includes(true)} />
    </ScreenLayout>
  );
}
