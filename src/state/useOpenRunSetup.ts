import { router } from 'expo-router';

import { MAX_RUN_COUNT } from '@/lib/limits';

import { useRunCount } from './queries';
import { useSetSnackbar } from './snackbar';
import { RUN_LIMIT_MESSAGE } from './useWrite';

/** Route parameters of run setup. The two portion values are field text. */
export type RunSetupParams = {
  /** `recipe` opens the recipe picker at once, and `manual` starts with a blank formula. */
  source?: 'recipe' | 'manual';
  recipeId?: string;
  portionCount?: string;
  portionWeight?: string;
};

/** Returns a function that opens run setup, or reports the run limit when it has been reached. */
export function useOpenRunSetup(): (params: RunSetupParams) => void {
  const runCount = useRunCount();
  const setSnackbar = useSetSnackbar();
  return (params) => {
    if (runCount >= MAX_RUN_COUNT) setSnackbar({ text: RUN_LIMIT_MESSAGE, isError: true });
    else router.navigate({ pathname: '/new-run', params });
  };
}
