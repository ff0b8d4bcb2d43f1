import { memo, type ReactNode } from 'react';

import { TotalRow } from '@/components/TotalRow';
import { sumTargetMilligrams, type Mix, type MixKey, type RunIngredient } from '@/lib/run';
import { DividedCard } from '@/ui/Card';
import { ScreenBody } from '@/ui/ScreenBody';

import { MixItemRow } from './MixItemRow';
import { MixNoteField } from './MixNoteField';
import { useMixAutoScroll } from './useMixAutoScroll';

type MixPageProps = MixKey & {
  ingredients: readonly RunIngredient[];
  mix: Mix;
  /** Shown below the ingredients. Null until every one of them is ticked. */
  nextStep: ReactNode;
};

export const MixPage = memo(function MixPage({
  runId,
  mixIndex,
  ingredients,
  mix,
  nextStep,
}: MixPageProps): ReactNode {
  const nextIngredientIndex = mix.items.findIndex((item) => item.addedAt === null);
  const maxTargetMilligrams = Math.max(
    ...ingredients.map((ingredient) => ingredient.targetMilligrams),
  );

  const { bodyRef, resumeIndex, scrollToResumeRow } = useMixAutoScroll(nextIngredientIndex);

  return (
    <ScreenBody ref={bodyRef}>
      <DividedCard>
        {ingredients.map(({ name, targetMilligrams }, ingredientIndex) => (
          <MixItemRow
            key={ingredientIndex}
            runId={runId}
            mixIndex={mixIndex}
            ingredientIndex={ingredientIndex}
            name={name}
            targetMilligrams={targetMilligrams}
            maxTargetMilligrams={maxTargetMilligrams}
            isAdded={Boolean(mix.items[ingredientIndex]?.addedAt)}
            actualMilligrams={mix.items[ingredientIndex]?.actualMilligrams ?? null}
            isNext={ingredientIndex === nextIngredientIndex}
            onLayout={ingredientIndex === resumeIndex ? scrollToResumeRow : undefined}
          />
        ))}
        <TotalRow
          leadsWithGrams
          label="Mix unbaked weight"
          milligrams={sumTargetMilligrams(ingredients)}
        />
      </DividedCard>
      {nextStep}
      <MixNoteField runId={runId} mixIndex={mixIndex} storedText={mix.note} />
    </ScreenBody>
  );
});
