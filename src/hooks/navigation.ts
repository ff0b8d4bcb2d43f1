// Navigation that several screens share. `navigate` ignores the second tap of a double tap.

import { router } from 'expo-router';

/** Opens the recipe in the current tab. */
export function openRecipe(recipeId: string): void {
  router.navigate({ pathname: '/recipe', params: { recipeId } });
}

/** Opens a blank editor when `recipeId` is omitted. */
export function openEditor(recipeId?: string): void {
  router.navigate({ pathname: '/editor', params: { recipeId } });
}

export function openRunList(): void {
  router.navigate('/runs', { withAnchor: true });
}

/** Opens the Mix sheet in the Tools tab, with the run list and the hub below it. */
export function openRun(runId: string): void {
  router.navigate({ pathname: '/runs/sheet', params: { runId } }, { withAnchor: true });
}
