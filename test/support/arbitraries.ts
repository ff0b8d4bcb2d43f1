// Generators for the seeded property tests.

import * as fc from 'fast-check';

import { MAX_MILLIGRAMS } from '@/lib/limits';
import type { RecipeDraft } from '@/lib/recipe';
import type { RunDraft } from '@/lib/run';
import { calculateRunPlan } from '@/lib/runPlan';
import { getNameError, normalizeName } from '@/lib/text';
import { roundToInputResolution } from '@/lib/weight';

export const PROPERTY_SEED = 20270108;

const LOCALES = [
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'es-ES',
  'en-IN',
  'ru-RU',
  'ar-EG',
  'fa-IR',
  'bn-BD',
];

/** Text that breaks naive SQL, search patterns, parsers and length checks. */
export const SPECIAL_TEXTS = [
  `Baker's "best"`,
  '100% rye',
  'a_b',
  '🥐👩‍🍳',
  'خبز بلدي',
  'חלה',
  "'); DROP TABLE recipes;--",
  'back\\slash',
];

const NAME_FRAGMENTS = [
  ...SPECIAL_TEXTS,
  'Total',
  'Notes:',
  'Recipe:',
  '200 g',
  '(',
  ')',
  ';',
  '|',
  ',',
  ':',
  '-',
  '**',
  ' ',
  '1.',
  'null',
  'Weight',
];

export const localeArbitrary = fc.constantFrom(...LOCALES);

export function createWeightArbitrary(min = 1, max = MAX_MILLIGRAMS) {
  return fc
    .oneof(fc.integer({ min, max }), fc.integer({ min, max: min + 2000 }))
    .map(roundToInputResolution);
}

function createNameArbitrary(maxLength: number) {
  return fc
    .string({
      unit: fc.oneof(
        fc.constantFrom(...NAME_FRAGMENTS),
        fc.string({ unit: 'grapheme', maxLength: 4 }),
      ),
      maxLength: 4,
    })
    .map(normalizeName)
    .filter((name) => !getNameError(name, maxLength));
}

export const noteArbitrary = fc
  .array(createNameArbitrary(80), { maxLength: 3 })
  .map((lines) => lines.join('\n'));

function createIngredientsArbitrary(weightArbitrary: fc.Arbitrary<number>, maxLength: number) {
  return fc.array(
    fc.record(
      {
        name: createNameArbitrary(60),
        milligrams: weightArbitrary,
        isFlour: fc.boolean(),
        costPerKilogram: fc.option(fc.integer({ min: 0, max: 1e12 }).map((value) => value / 1e4)),
        gramsPerMilliliter: fc.option(
          fc.integer({ min: 1, max: 250_000 }).map((value) => value / 1e4),
        ),
      },
      { noNullPrototype: true },
    ),
    { minLength: 1, maxLength, size: 'max' },
  );
}

export const recipeArbitrary: fc.Arbitrary<RecipeDraft> = fc.record({
  name: createNameArbitrary(80),
  notes: noteArbitrary,
  ingredients: createIngredientsArbitrary(createWeightArbitrary(), 30),
});

/** Run drafts with a valid plan. */
export function createRunArbitrary({
  maxIngredientCount = 30,
  maxPortionCount = 400,
} = {}): fc.Arbitrary<RunDraft> {
  return fc
    .record({
      name: createNameArbitrary(80),
      sourceRecipeId: fc.constant(null),
      ingredients: createIngredientsArbitrary(
        createWeightArbitrary(5000, 2_000_000),
        maxIngredientCount,
      ),
      portionCount: fc.integer({ min: 1, max: maxPortionCount }),
      portionMilligrams: createWeightArbitrary(50_000, 250_000),
      capacityMilligrams: createWeightArbitrary(1_000_000, 5_000_000),
    })
    .filter((run) => calculateRunPlan(run).ok);
}
