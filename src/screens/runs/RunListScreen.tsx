import type { ReactElement, ReactNode } from 'react';

import { EXAMPLE_RUN } from '@/data/example';
import { openRun } from '@/hooks/navigation';
import { MAX_RUN_COUNT } from '@/lib/limits';
import type { Run } from '@/lib/run';
import { useRecipeCount, useRunCount, useRunList } from '@/state/queries';
import { useOpenRunSetup } from '@/state/useOpenRunSetup';
import { useWrite } from '@/state/useWrite';
import { IllustratedCard } from '@/ui/IllustratedCard';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { VirtualList } from '@/ui/VirtualList';

import { RunListItem } from './RunListItem';

function renderRun({ item }: { item: Run }): ReactElement {
  return <RunListItem run={item} />;
}

export function RunListScreen(): ReactNode {
  const { items: runs, loadMoreItems } = useRunList();
  const runCount = useRunCount();
  const hasRecipes = useRecipeCount() > 0;
  const runWrite = useWrite();
  const openRunSetup = useOpenRunSetup();
  const newRunAction = {
    label: 'New run',
    onPress: () => openRunSetup(hasRecipes ? {} : { source: 'manual' }),
  };

  function loadExampleRun(): void {
    const result = runWrite((store) => store.runs.loadExampleRun(EXAMPLE_RUN));
    if (result.ok) openRun(result.value);
  }

  return (
    <ScreenLayout overline={`${runCount} of ${MAX_RUN_COUNT} runs`} title="Mix Sheets">
      {runs.length > 0 ? (
        <VirtualList
          floatingAction={newRunAction}
          data={runs}
          onEndReached={loadMoreItems}
          scrollResetKey={runs[0]?.id}
          keyExtractor={(run) => run.id}
          renderItem={renderRun}
        />
      ) : (
        <ScreenBody>
          <IllustratedCard
            illustration="bowls"
            title="No runs yet"
            message="Split a big batch into equal mixes that fit your mixer, then tick off each ingredient."
            actions={[
              { label: 'Start from a recipe', onPress: () => openRunSetup({ source: 'recipe' }) },
              { label: 'Enter formula', onPress: () => openRunSetup({ source: 'manual' }) },
              { label: 'Load labeled example', onPress: loadExampleRun },
            ]}
          />
        </ScreenBody>
      )}
    </ScreenLayout>
  );
}
