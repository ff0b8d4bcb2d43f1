import { memo, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TotalRow } from '@/components/TotalRow';
import { sumTargetMilligrams, type Mix, type MixKey, type RunIngredient } from '@/lib/run';
import { DividedCard } from '@/ui/Card';
import { ScreenBody, type ScreenBodyRef } from '@/ui/ScreenBody';

import { MixItemRow } from './MixItemRow';
import { MixNoteField } from './MixNoteField';

type MixPageProps = MixKey & {
  ingredients: readonly RunIngredient[];
  mix: Mix;
  /** Shown below the ingredients. Null until every one of them is ticked. */
  nextStep: ReactNode;
};

const MIN_INDEX_FOR_RESUME_SCROLL = 3;
/** Leaves the end of the last ticked row in view. */
const RESUME_SCROLL_MARGIN = 86;

export const MixPage = memo(function MixPage({
  runId,
  mixIndex,
  ingredients,
  mix,
  nextStep,
}: MixPageProps): ReactNode {
  const bodyRef = useRef<ScreenBodyRef>(null);
  const isMotionReduced = useReducedMotion();
  const nextIngredientIndex = mix.items.findIndex((item) => item.addedAt === null);
  const maxTargetMilligrams = Math.max(
    ...ingredients.map((ingredient) => ingredient.targetMilligrams),
  );

  // The last tick brings the next step into view. Opening a finished mix does not scroll.
  const isFinished = nextIngredientIndex === -1;
  const wasFinishedRef = useRef(isFinished);
  useEffect(() => {
    if (isFinished && !wasFinishedRef.current) {
      requestAnimationFrame(() => bodyRef.current?.scrollToEnd({ animated: !isMotionReduced }));
    }
    wasFinishedRef.current = isFinished;
  }, [isFinished, isMotionReduced]);

  // Resuming a long mix opens at the first unticked row.
  const [resumeIndex] = useState(nextIngredientIndex);
  const hasScrolledRef = useRef(resumeIndex < MIN_INDEX_FOR_RESUME_SCROLL);
  const scrollToResumeRow = useCallback((event: LayoutChangeEvent) => {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const y = event.nativeEvent.layout.y - RESUME_SCROLL_MARGIN;
    requestAnimationFrame(() => bodyRef.current?.scrollTo({ y, animated: false }));
  }, []);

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
