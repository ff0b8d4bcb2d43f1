import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen';
import { FormDecimalField } from '@/components/formFields';
import { FormulaTable } from '@/components/FormulaTable';
import { SaveRecipeButton } from '@/components/SaveRecipeButton';
import { ScalingResultCard } from '@/components/ScalingResultCard';
import { formatDecimalInput } from '@/lib/numberFormat';
import type { Recipe } from '@/lib/recipe';
import { proposeScaledCopy, scaleRecipe } from '@/lib/recipeScaling';
import { getValueOrNull } from '@/lib/result';
import { parseScaleRatio, type ScaleMode } from '@/lib/scaleTarget';
import { sumMilligrams } from '@/lib/weight';
import { useRecipe } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/Card';
import { ActionChip, ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { WrappingRow } from '@/ui/Flex';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { IngredientPicker } from './IngredientPicker';

const MODE_CHOICES: Choice<ScaleMode>[] = [
  { value: 'total', label: 'Total' },
  { value: 'multiplier', label: 'Multiply' },
  { value: 'ingredient', label: 'On hand' },
];

const MODE_FIELDS = {
  total: { kind: 'g', label: 'Target unbaked weight', prompt: 'Enter the total weight you want' },
  multiplier: {
    kind: 'multiplier',
    label: 'Multiplier',
    prompt: 'Enter a multiplier, or tap a shortcut',
  },
  ingredient: { kind: 'g', label: 'Weight on hand', prompt: 'Enter how much of it you have' },
} as const;

const MULTIPLIER_SHORTCUTS: Choice<number>[] = [
  { value: 0.5, label: '× ½' },
  { value: 2, label: '× 2' },
  { value: 3, label: '× 3' },
];

function ScaleForm({ recipe }: { recipe: Recipe }): ReactNode {
  const { locale, formatMultiplier } = useFormatter();
  const [mode, setMode] = useState<ScaleMode>('total');
  const [ingredientIndex, setIngredientIndex] = useState(0);
  const { control, setValue } = useForm({
    defaultValues: { total: '', multiplier: '', ingredient: '' },
  });
  const text = useWatch({ control })[mode] ?? '';
  const { prompt, ...fieldProps } = MODE_FIELDS[mode];

  const ratio = parseScaleRatio({ mode, text, ingredientIndex }, recipe.ingredients, locale);
  const scaling = ratio && scaleRecipe(recipe, ratio);
  const scaled = scaling && getValueOrNull(scaling);
  const proposal =
    scaled &&
    proposeScaledCopy(scaled, ` × ${formatMultiplier(scaled.multiplier)}`, {
      kind: 'scale',
      sourceMilligrams: sumMilligrams(recipe.ingredients),
      resultMilligrams: scaled.totalMilligrams,
    });

  return (
    <ScreenLayout overline="Scale" title={recipe.name}>
      <ScreenBody
        result={<ScalingResultCard scaling={scaling} prompt={prompt} />}
        footer={<SaveRecipeButton proposal={proposal} />}
      >
        <Card>
          <ChoiceChips label="Scale by" choices={MODE_CHOICES} value={mode} onChange={setMode} />
          {mode === 'ingredient' && (
            <IngredientPicker
              ingredients={recipe.ingredients}
              selectedIndex={ingredientIndex}
              onSelect={setIngredientIndex}
            />
          )}
          <FormDecimalField key={mode} control={control} name={mode} {...fieldProps} />
          {mode === 'multiplier' && (
            <WrappingRow gap={6}>
              {MULTIPLIER_SHORTCUTS.map(({ label, value }) => (
                <ActionChip
                  key={label}
                  isKey
                  label={label}
                  onPress={() => setValue('multiplier', formatDecimalInput(value, locale))}
                />
              ))}
            </WrappingRow>
          )}
        </Card>
        <FormulaTable ingredients={recipe.ingredients} scaledIngredients={scaled?.ingredients} />
      </ScreenBody>
    </ScreenLayout>
  );
}

export function ScaleScreen(): ReactNode {
  const recipe = useRecipe(useLocalSearchParams<{ recipeId: string }>().recipeId);
  if (!recipe) return <DeletedRecordScreen recordType="Recipe" />;
  // The form refers to an ingredient by index, so it restarts when another tab changes the rows.
  return <ScaleForm key={recipe.ingredients.map((item) => item.name).join()} recipe={recipe} />;
}
