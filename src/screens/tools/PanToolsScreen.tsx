import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { FormulaTable } from '@/components/FormulaTable';
import { RecipePicker } from '@/components/RecipePicker';
import { RecipePickerSheet } from '@/components/RecipePickerSheet';
import { SaveRecipeButton } from '@/components/SaveRecipeButton';
import {
  calculatePanRatio,
  formatPan,
  parsePanFields,
  type PanFields,
  type PanPair,
} from '@/lib/pan';
import { describePlanError } from '@/lib/planErrorMessage';
import { proposeScaledCopy, scaleRecipe, type RecipeScaling } from '@/lib/recipeScaling';
import { getValueOrNull } from '@/lib/result';
import { convertToMultiplier } from '@/lib/scaling';
import { useRecipe } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ResultCard, ResultErrorCard, ResultPromptCard } from '@/ui/ResultCard';
import { ScreenBody, type ScreenBodyRef } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { PanCard, type PanFormValues } from './PanCard';
import { PanDrawing } from './PanDrawing';

const CARD_LABEL = 'Scale recipe by';

function PanResultCard({
  pans,
  scaling,
}: {
  pans: PanPair | null;
  scaling: RecipeScaling | null;
}): ReactNode {
  const formatter = useFormatter();
  if (!pans) return <ResultPromptCard label={CARD_LABEL} prompt="Enter the size of both pans" />;
  if (scaling && !scaling.ok) {
    return <ResultErrorCard {...describePlanError(scaling.error, formatter)} />;
  }
  const multiplier = convertToMultiplier(calculatePanRatio(pans));
  return (
    <ResultCard
      label={CARD_LABEL}
      parts={[{ value: formatter.formatMultiplier(multiplier), unit: '×' }]}
      badge="At the same depth"
      renderAside={(width) => <PanDrawing {...pans} width={width} />}
    />
  );
}

export function PanToolsScreen(): ReactNode {
  const formatter = useFormatter();
  const bodyRef = useRef<ScreenBodyRef>(null);
  const [isPickingRecipe, setIsPickingRecipe] = useState(false);
  const [recipeId, setRecipeId] = useState<string>();
  const recipe = useRecipe(recipeId);

  const unit = formatter.locale.includes('-US') ? 'in' : 'cm';
  const blankPan: PanFields = { shape: 'round', unit, diameter: '', width: '', length: '' };
  const form = useForm<PanFormValues>({
    defaultValues: { sourcePan: blankPan, targetPan: blankPan },
  });
  const [sourcePan, targetPan] = useWatch({
    control: form.control,
    name: ['sourcePan', 'targetPan'],
  }).map((fields) => parsePanFields(fields, formatter.locale));

  const pans = sourcePan && targetPan ? { sourcePan, targetPan } : null;
  const scaling = recipe && pans && scaleRecipe(recipe, calculatePanRatio(pans));
  const scaled = scaling && getValueOrNull(scaling);
  const proposal =
    scaled &&
    pans &&
    proposeScaledCopy(scaled, `, ${formatPan(pans.targetPan, formatter)}`, {
      kind: 'pan',
      ...pans,
    });

  useEffect(() => {
    if (recipeId) requestAnimationFrame(() => bodyRef.current?.scrollToEnd({ animated: false }));
  }, [recipeId]);

  return (
    <ScreenLayout overline="Tools" title="Pan tools">
      <ScreenBody
        ref={bodyRef}
        result={<PanResultCard pans={pans} scaling={scaling} />}
        footer={
          recipe ? (
            <SaveRecipeButton proposal={proposal} />
          ) : (
            <Button
              label="Scale a recipe"
              isDisabled={!pans}
              onPress={() => setIsPickingRecipe(true)}
            />
          )
        }
      >
        <FormProvider {...form}>
          <PanCard name="sourcePan" title="Recipe pan" />
          <PanCard name="targetPan" title="Your pan" />
        </FormProvider>
        {recipe && (
          <>
            <Card>
              <RecipePicker recipe={recipe} onSelect={setRecipeId} />
            </Card>
            <FormulaTable
              ingredients={recipe.ingredients}
              scaledIngredients={scaled?.ingredients}
            />
          </>
        )}
      </ScreenBody>
      {isPickingRecipe && (
        <RecipePickerSheet onSelect={setRecipeId} onClose={() => setIsPickingRecipe(false)} />
      )}
    </ScreenLayout>
  );
}
