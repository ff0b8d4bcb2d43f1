// The model for randomActions.test.ts. Each action calls the store first, so the model changes only
// after the store has acknowledged the write.

import * as fc from 'fast-check';

import type { RecipeDraft } from '@/lib/recipe';
import type { MixItemKey, RunDraft, RunIngredient } from '@/lib/run';
import { calculateRunPlan } from '@/lib/runPlan';
import type { Store } from '@/storage/store';

import {
  createRunArbitrary,
  createWeightArbitrary,
  noteArbitrary,
  recipeArbitrary,
} from '../support/arbitraries';
import { SCALE_DETAILS, unwrapResult } from '../support/builders';

type MixModel = { note: string; items: { isAdded: boolean; actualMilligrams: number | null }[] };
type RunModel = {
  name: string;
  ingredients: RunIngredient[];
  currentMixIndex: number;
  mixes: MixModel[];
};
export type Model = {
  recipes: Map<string, RecipeDraft>;
  runs: Map<string, RunModel>;
  historyCount: number;
};

const inputArbitrary = fc.record({
  indexes: fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100)),
  recipe: recipeArbitrary,
  runDraft: createRunArbitrary({ maxIngredientCount: 2, maxPortionCount: 12 }),
  actualMilligrams: fc.option(createWeightArbitrary(0)),
  note: noteArbitrary,
  replacesOriginal: fc.boolean(),
});

type Context = (typeof inputArbitrary extends fc.Arbitrary<infer Input> ? Input : never) & {
  store: Store;
  model: Model;
};
type RecipeContext = Context & { recipeId: string };
type RunContext = Context & { key: MixItemKey; run: RunModel; mix: MixModel };

function createFreshRun(name: string, ingredients: RunIngredient[], mixCount: number): RunModel {
  const mixes = Array.from({ length: mixCount }, () => ({
    note: '',
    items: ingredients.map(() => ({ isAdded: false, actualMilligrams: null })),
  }));
  return { name, ingredients, currentMixIndex: 0, mixes };
}

export function createRunModel(draft: RunDraft) {
  const { ingredients, mixCount } = unwrapResult(calculateRunPlan(draft));
  return createFreshRun(draft.name, ingredients, mixCount);
}

function defineRecipeAction(action: (context: RecipeContext) => void) {
  return (context: Context) => {
    const recipeIds = [...context.model.recipes.keys()];
    const recipeId = recipeIds[context.indexes[0] % recipeIds.length];
    if (recipeId) action({ ...context, recipeId });
  };
}

function defineRunAction(action: (context: RunContext) => void) {
  return (context: Context) => {
    const { model, indexes } = context;
    const [runId, run] = [...model.runs][indexes[0] % model.runs.size] ?? [];
    if (!runId || !run) return;
    const key = {
      runId,
      mixIndex: indexes[1] % run.mixes.length,
      ingredientIndex: indexes[2] % run.ingredients.length,
    };
    action({ ...context, key, run, mix: run.mixes[key.mixIndex]! });
  };
}

function defineTickAction(isAdded: boolean) {
  return defineRunAction(({ store, key, mix }) => {
    store.mixes.setItemAdded(key, isAdded);
    mix.items[key.ingredientIndex]!.isAdded = isAdded;
  });
}

const ACTIONS: Record<string, (context: Context) => void> = {
  createRecipe: ({ store, model, recipe }) =>
    model.recipes.set(store.recipes.createRecipe(recipe), recipe),
  updateRecipe: defineRecipeAction(({ store, model, recipeId, recipe }) => {
    store.recipes.updateRecipe(recipeId, recipe);
    model.recipes.set(recipeId, recipe);
  }),
  saveScaledRecipe: defineRecipeAction(({ store, model, recipeId, recipe }) => {
    model.recipes.set(store.recipes.createScaledRecipe(recipe, recipeId, SCALE_DETAILS), recipe);
    model.historyCount += 1;
  }),
  deleteRecipe: defineRecipeAction(({ store, model, recipeId }) => {
    store.recipes.deleteRecipe(recipeId);
    model.recipes.delete(recipeId);
  }),
  createRun: ({ store, model, runDraft }) => {
    const [sourceRecipeId = null] = model.recipes.keys();
    model.runs.set(store.runs.createRun({ ...runDraft, sourceRecipeId }), createRunModel(runDraft));
  },
  repeatRun: defineRunAction(({ store, model, key, run, replacesOriginal }) => {
    model.runs.set(
      store.runs.repeatRun(key.runId, { replacesOriginal }),
      createFreshRun(run.name, run.ingredients, run.mixes.length),
    );
    if (replacesOriginal) model.runs.delete(key.runId);
  }),
  renameRun: defineRunAction(({ store, key, run, runDraft }) => {
    store.runs.renameRun(key.runId, runDraft.name);
    run.name = runDraft.name;
  }),
  deleteRun: defineRunAction(({ store, model, key }) => {
    store.runs.deleteRun(key.runId);
    model.runs.delete(key.runId);
  }),
  tickItem: defineTickAction(true),
  untickItem: defineTickAction(false),
  setActualWeight: defineRunAction(({ store, key, mix, actualMilligrams }) => {
    store.mixes.setActualWeight(key, actualMilligrams);
    mix.items[key.ingredientIndex]!.actualMilligrams = actualMilligrams;
  }),
  setMixNote: defineRunAction(({ store, key, mix, note }) => {
    store.mixes.setMixNote(key, note);
    mix.note = note;
  }),
  setCurrentMix: defineRunAction(({ store, key, run }) => {
    store.mixes.setCurrentMix(key);
    run.currentMixIndex = key.mixIndex;
  }),
  clearUserData: ({ store, model }) => {
    store.userData.clearUserData();
    Object.assign(model, { recipes: new Map(), runs: new Map(), historyCount: 0 });
  },
};

const ACTION_WEIGHTS: Record<string, number> = { clearUserData: 1, tickItem: 40 };

export const actionArbitrary = fc
  .tuple(
    fc.oneof(
      ...Object.keys(ACTIONS).map((name) => ({
        arbitrary: fc.constant(name),
        weight: ACTION_WEIGHTS[name] ?? 8,
      })),
    ),
    inputArbitrary,
  )
  .map(([name, input]) =>
    Object.assign((store: Store, model: Model) => ACTIONS[name]!({ ...input, store, model }), {
      [fc.toStringMethod]: () => name,
    }),
  );
