import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { FormulaTable } from '@/components/FormulaTable';
import { PortionFields } from '@/components/PortionFields';
import { RecipePicker } from '@/components/RecipePicker';
import { SaveRecipeButton } from '@/components/SaveRecipeButton';
import { ScalingResultCard } from '@/components/ScalingResultCard';
import { parsePortionFields } from '@/lib/portions';
import { proposeScaledCopy, scaleRecipe } from '@/lib/recipeScaling';
import { getValueOrNull } from '@/lib/result';
import { sumMilligrams } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { useOpenRunSetup } from '@/state/useOpenRunSetup';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ScreenBody } from '@/ui/ScreenBody';

import { RecentRecipes } from './RecentRecipes';
import { RecipeToolLayout, type RecipeSelection } from './RecipeToolLayout';

function YieldPlanner({ recipe, onSelect }: RecipeSelection): ReactNode {
  const { locale, formatCount, formatGrams } = useFormatter();
  const openRunSetup = useOpenRunSetup();
  const form = useForm({ defaultValues: { portionCount: '', portionWeight: '' } });
  const [portionCount, portionWeight] = useWatch({
    control: form.control,
    name: ['portionCount', 'portionWeight'],
  });

  const portions = parsePortionFields({ portionCount, portionWeight }, locale);
  const scaling =
    recipe &&
    portions &&
    scaleRecipe(recipe, {
      numerator: portions.portionCount * portions.portionMilligrams,
      denominator: sumMilligrams(recipe.ingredients),
    });
  const scaled = scaling && getValueOrNull(scaling);
  const proposal =
    scaled &&
    portions &&
    proposeScaledCopy(
      scaled,
      `, ${formatCount(portions.portionCount)} × ${formatGrams(portions.portionMilligrams)}`,
      { kind: 'yield', ...portions },
    );

  return (
    <ScreenBody
      result={
        <ScalingResultCard
          scaling={scaling}
          prompt={
            recipe ? 'Enter the portions and the weight of each' : 'Choose a recipe to plan for'
          }
        />
      }
      footer={
        <Button
          label="Start mix run"
          isDisabled={!scaled}
          onPress={() => openRunSetup({ recipeId: recipe?.id, portionCount, portionWeight })}
        />
      }
    >
      <Card>
        <RecipePicker recipe={recipe} onSelect={onSelect} />
        <FormProvider {...form}>
          <PortionFields />
        </FormProvider>
      </Card>
      {!recipe && <RecentRecipes onSelect={onSelect} />}
      {recipe && (
        <FormulaTable ingredients={recipe.ingredients} scaledIngredients={scaled?.ingredients} />
      )}
      {recipe && <SaveRecipeButton variant="outlined" proposal={proposal} />}
    </ScreenBody>
  );
}

export function YieldPlannerScreen(): ReactNode {
  return (
    <RecipeToolLayout
      title="Yield planner"
      renderTool={(selection) => <YieldPlanner {...selection} />}
    />
  );
}
