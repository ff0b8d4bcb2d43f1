import { EXAMPLE_RECIPE } from '@/data/example';

import { useWrite } from './useWrite';

/** Returns a function that creates the example recipe if it is missing, then calls `onLoaded`. */
export function useLoadExampleRecipe(onLoaded: (recipeId: string) => void): () => void {
  const runWrite = useWrite();
  return () => {
    const result = runWrite((store) => store.recipes.loadExampleRecipe(EXAMPLE_RECIPE));
    if (result.ok) onLoaded(result.value);
  };
}
