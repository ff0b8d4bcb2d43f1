import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormulaFields } from '@/components/FormulaFields';
import { FormulaTable } from '@/components/FormulaTable';
import { RecipePicker } from '@/components/RecipePicker';
import {
  NO_FLOUR_MESSAGE,
  parseFormulaRows,
  readRowWeight,
  removeBlankRows,
  type FormulaFormValues,
} from '@/lib/formulaRows';
import {
  calculatePercentOfFlour,
  sumFlourMilligrams,
  type Ingredient,
  type Recipe,
} from '@/lib/recipe';
import { sumMilligrams } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/Card';
import { ResultCard, ResultPromptCard } from '@/ui/ResultCard';
import { ScreenBody } from '@/ui/ScreenBody';

import { SaveFormulaButton } from './SaveFormulaButton';

const CARD_LABEL = "Total baker's %";

function TotalPercentCard({
  weights,
}: {
  weights: readonly Pick<Ingredient, 'milligrams' | 'isFlour'>[];
}): ReactNode {
  const { formatNumber, formatWeight } = useFormatter();
  if (weights.length === 0 || weights.some((weight) => weight.milligrams === 0)) {
    return <ResultPromptCard label={CARD_LABEL} prompt="Enter a weight for each ingredient" />;
  }
  const flourMilligrams = sumFlourMilligrams(weights);
  const totalPercent = calculatePercentOfFlour(sumMilligrams(weights), flourMilligrams);
  if (totalPercent === null) {
    return <ResultPromptCard label={CARD_LABEL} prompt={NO_FLOUR_MESSAGE} />;
  }
  return (
    <ResultCard
      label={CARD_LABEL}
      parts={[{ value: formatNumber(totalPercent, 1, 1), unit: '%' }]}
      badge={`${formatWeight(flourMilligrams)} flour = 100%`}
    />
  );
}

type WeightsToPercentsProps = {
  header: ReactNode;
  /** Null while the weights are typed. */
  recipe: Recipe | null;
  onSelectRecipe: (recipeId: string | undefined) => void;
};

export function WeightsToPercents({
  header,
  recipe,
  onSelectRecipe,
}: WeightsToPercentsProps): ReactNode {
  const { locale } = useFormatter();
  const { control } = useFormContext<FormulaFormValues>();
  const rows = useWatch({ control, name: 'ingredients' });
  const weights =
    recipe?.ingredients ?? removeBlankRows(rows).map((row) => readRowWeight(row, locale));
  return (
    <ScreenBody result={<TotalPercentCard weights={weights} />}>
      <Card>
        {header}
        <RecipePicker
          label="Formula"
          recipe={recipe}
          manualOption={{ isSelected: !recipe, onSelect: () => onSelectRecipe(undefined) }}
          onSelect={onSelectRecipe}
        />
      </Card>
      {recipe ? (
        <FormulaTable ingredients={recipe.ingredients} />
      ) : (
        <FormulaFields variant="weights" />
      )}
      {!recipe && <SaveFormulaButton ingredients={parseFormulaRows(rows, locale)} />}
    </ScreenBody>
  );
}
