import type { ReactNode } from 'react';

import { sumFlourMilligrams, type Ingredient } from '@/lib/recipe';
import { sumMilligrams } from '@/lib/weight';
import { useFormatter } from '@/state/settings';
import { ResultCard } from '@/ui/ResultCard';

type FormulaTotalCardProps = { ingredients: readonly Pick<Ingredient, 'milligrams' | 'isFlour'>[] };

export function FormulaTotalCard({ ingredients }: FormulaTotalCardProps): ReactNode {
  const { formatWeight, formatCountedNoun, getWeightFigure } = useFormatter();
  const flourMilligrams = sumFlourMilligrams(ingredients);
  return (
    <ResultCard
      label="Total unbaked weight"
      parts={[getWeightFigure(sumMilligrams(ingredients))]}
      badge={
        flourMilligrams > 0
          ? `${formatWeight(flourMilligrams)} flour = 100%`
          : formatCountedNoun(ingredients.length, 'ingredient')
      }
    />
  );
}
