import type { ReactNode } from 'react';

import { describePlanError } from '@/lib/planErrorMessage';
import type { RecipeScaling } from '@/lib/recipeScaling';
import { useFormatter } from '@/state/settings';
import { ResultCard, ResultErrorCard, ResultPromptCard } from '@/ui/ResultCard';

const CARD_LABEL = 'Total unbaked weight';

/** The result card of Scale and the Yield planner. `prompt` shows while `scaling` is null. */
export function ScalingResultCard({
  scaling,
  prompt,
}: {
  scaling: RecipeScaling | null;
  prompt: string;
}): ReactNode {
  const formatter = useFormatter();
  if (!scaling) return <ResultPromptCard label={CARD_LABEL} prompt={prompt} />;
  if (!scaling.ok) return <ResultErrorCard {...describePlanError(scaling.error, formatter)} />;
  return (
    <ResultCard
      label={CARD_LABEL}
      parts={[formatter.getWeightFigure(scaling.value.plannedMilligrams, 'tenths')]}
      badge={`Recipe × ${formatter.formatMultiplier(scaling.value.multiplier)}`}
    />
  );
}
