// The contents of a backup file at format version 1. docs/backup-format.md describes it.

import * as v from 'valibot';

import {
  ACTUAL_WEIGHT_SCHEMA,
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
  FIGURE_SCHEMA,
  ID_SCHEMA,
  NOTE_SCHEMA,
  TIMESTAMP_SCHEMA,
  WEIGHT_SCHEMA,
} from './backupValueSchemas';
import {
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_NAME_LENGTH,
  MAX_MIX_COUNT,
  MAX_PORTION_COUNT,
  MAX_RUN_COUNT,
  MAX_TITLE_LENGTH,
} from './limits';
import type { RunWithMixes } from './run';
import { calculateRunPlan, type RunPlanError } from './runPlan';
import type { UserData } from './userData';

const PLAN_ERROR_MESSAGES: Record<RunPlanError['code'], string> = {
  totalLimitExceeded: 'is over the 100 kg limit',
  mixLimitExceeded: `needs more than ${MAX_MIX_COUNT} mixes`,
  ingredientRoundsToZero: 'has an ingredient that rounds to 0.0 g',
};

/** Returns a message when the fields of `run`, each valid alone, contradict each other. */
function findRunInconsistency(run: RunWithMixes): string | null {
  const plan = calculateRunPlan(run);
  if (!plan.ok) return PLAN_ERROR_MESSAGES[plan.error.code];
  const hasPlannedTargets = plan.value.ingredients.every(
    ({ targetMilligrams }, index) => targetMilligrams === run.ingredients[index]?.targetMilligrams,
  );
  if (!hasPlannedTargets || plan.value.mixCount !== run.mixCount) {
    return 'has mix weights that do not follow from its formula';
  }
  const hasEveryItem =
    run.mixes.length === run.mixCount &&
    run.mixes.every((mix) => mix.items.length === run.ingredients.length);
  return hasEveryItem && run.currentMixIndex < run.mixCount
    ? null
    : 'has progress that does not match its mixes';
}

function createIngredientListSchema<Item>(
  itemSchema: v.GenericSchema<Item>,
): v.GenericSchema<Item[]> {
  const message = `must number 1 to ${MAX_INGREDIENT_COUNT}`;
  return v.pipe(
    v.array(itemSchema),
    v.minLength(1, message),
    v.maxLength(MAX_INGREDIENT_COUNT, message),
  );
}

function createRecordListSchema<Item extends { id: string }>(
  itemSchema: v.GenericSchema<Item>,
): v.GenericSchema<Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.check(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      'must not repeat an id',
    ),
  );
}

const PORTION_COUNT_SCHEMA = createIntegerSchema(1, MAX_PORTION_COUNT);
const TITLE_SCHEMA = createNameSchema(MAX_TITLE_LENGTH);
const NAMED_WEIGHT_FIELDS = {
  name: createNameSchema(MAX_INGREDIENT_NAME_LENGTH),
  milligrams: WEIGHT_SCHEMA,
};
const RECORD_FIELDS = {
  id: ID_SCHEMA,
  name: TITLE_SCHEMA,
  isExample: v.boolean(),
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
};

const RECIPE_SCHEMA = v.object({
  ...RECORD_FIELDS,
  notes: NOTE_SCHEMA,
  ingredients: createIngredientListSchema(
    v.object({
      ...NAMED_WEIGHT_FIELDS,
      isFlour: v.boolean(),
      costPerKilogram: v.nullable(createDecimalSchema('price')),
      gramsPerMilliliter: v.nullable(createDecimalSchema('density')),
    }),
  ),
});

const MIX_SCHEMA = v.object({
  items: v.array(
    v.object({
      addedAt: v.nullable(TIMESTAMP_SCHEMA),
      actualMilligrams: v.nullable(ACTUAL_WEIGHT_SCHEMA),
    }),
  ),
  note: NOTE_SCHEMA,
});

const RUN_SCHEMA = v.pipe(
  v.object({
    ...RECORD_FIELDS,
    sourceRecipeId: v.nullable(ID_SCHEMA),
    portionCount: PORTION_COUNT_SCHEMA,
    portionMilligrams: WEIGHT_SCHEMA,
    capacityMilligrams: WEIGHT_SCHEMA,
    mixCount: createIntegerSchema(1, MAX_MIX_COUNT),
    currentMixIndex: createIntegerSchema(0, MAX_MIX_COUNT - 1),
    ingredients: createIngredientListSchema(
      v.object({ ...NAMED_WEIGHT_FIELDS, targetMilligrams: WEIGHT_SCHEMA }),
    ),
    mixes: v.array(MIX_SCHEMA),
  }),
  v.rawCheck(({ dataset, addIssue }) => {
    const message = dataset.typed && !dataset.issues && findRunInconsistency(dataset.value);
    if (message) addIssue({ message });
  }),
);

const LENGTH_UNIT_SCHEMA = v.picklist(['cm', 'in']);
const PAN_SCHEMA = v.variant('shape', [
  v.object({ shape: v.literal('round'), unit: LENGTH_UNIT_SCHEMA, diameter: FIGURE_SCHEMA }),
  v.object({
    shape: v.literal('rectangle'),
    unit: LENGTH_UNIT_SCHEMA,
    width: FIGURE_SCHEMA,
    length: FIGURE_SCHEMA,
  }),
]);

const SCALED_RECIPE_FIELDS = {
  sourceName: TITLE_SCHEMA,
  resultName: TITLE_SCHEMA,
  multiplier: FIGURE_SCHEMA,
};

const HISTORY_ENTRY_SCHEMA = v.object({
  id: ID_SCHEMA,
  sourceRecipeId: v.nullable(ID_SCHEMA),
  resultRecipeId: v.nullable(ID_SCHEMA),
  createdAt: TIMESTAMP_SCHEMA,
  details: v.variant('kind', [
    v.object({
      ...SCALED_RECIPE_FIELDS,
      kind: v.literal('scale'),
      sourceMilligrams: FIGURE_SCHEMA,
      resultMilligrams: FIGURE_SCHEMA,
    }),
    v.object({
      ...SCALED_RECIPE_FIELDS,
      kind: v.literal('yield'),
      portionCount: PORTION_COUNT_SCHEMA,
      portionMilligrams: WEIGHT_SCHEMA,
    }),
    v.object({
      ...SCALED_RECIPE_FIELDS,
      kind: v.literal('pan'),
      sourcePan: PAN_SCHEMA,
      targetPan: PAN_SCHEMA,
    }),
    v.object({
      kind: v.literal('cost'),
      sourceName: TITLE_SCHEMA,
      batchCost: FIGURE_SCHEMA,
      portionCount: v.nullable(PORTION_COUNT_SCHEMA),
      unpricedCount: createIntegerSchema(0, MAX_INGREDIENT_COUNT),
    }),
  ]),
});

export const USER_DATA_SCHEMA: v.GenericSchema<UserData> = v.object({
  settings: v.object({
    displayUnit: v.picklist(['g', 'oz']),
    appearance: v.picklist(['system', 'light', 'dark']),
    hasLargeControls: v.boolean(),
    hasHaptics: v.boolean(),
  }),
  recipes: createRecordListSchema(RECIPE_SCHEMA),
  runs: v.pipe(
    createRecordListSchema(RUN_SCHEMA),
    v.maxLength(MAX_RUN_COUNT, `must number at most ${MAX_RUN_COUNT}`),
  ),
  historyEntries: createRecordListSchema(HISTORY_ENTRY_SCHEMA),
});
